export const reminders = {
  single: {
    INSPECTION: {
      AHEAD: '{{name}} is due on {{date}}',
      TODAY: '{{name}} is due today',
      PAST: '{{name}} is overdue since {{date}}',
    },
    GEAR_EXPIRY: {
      AHEAD: '{{name}}: expiry on {{date}}',
      TODAY: '{{name}}: expiry today',
      PAST: '{{name}}: expired on {{date}}',
    },
    DEFECT_DUE: {
      AHEAD: '{{name}}: fix by {{date}}',
      TODAY: '{{name}}: fix by today',
      PAST: '{{name}}: was to be fixed by {{date}}',
    },
  },
  several: {
    INSPECTION: {
      AHEAD: 'Due soon: {{names}}.',
      TODAY: 'Due today: {{names}}.',
      PAST: 'Overdue: {{names}}.',
    },
    GEAR_EXPIRY: {
      AHEAD: 'Expiring soon: {{names}}.',
      TODAY: 'Expiring today: {{names}}.',
      PAST: 'Expired: {{names}}.',
    },
    DEFECT_DUE: {
      AHEAD: 'To fix soon: {{names}}.',
      TODAY: 'To fix today: {{names}}.',
      PAST: 'Not fixed in time: {{names}}.',
    },
  },
  otherCount: '{{count}} more',
  overflowTitle: 'Open Davit to keep your reminders coming',
  overflowBody: 'More inspections and expiry dates are waiting.',
};
