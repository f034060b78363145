export const reminders = {
  single: {
    inspectionDue: '{{subject}} is due today',
    inspectionOverdue: '{{subject}} is overdue since {{date}}',
    gearExpiring: '{{subject}}: expiry on {{date}}',
    gearExpiringToday: '{{subject}}: expiry today',
    gearExpired: '{{subject}}: expired on {{date}}',
  },
  counts: {
    inspectionDue_one: '{{count}} inspection is due today',
    inspectionDue_other: '{{count}} inspections are due today',
    inspectionOverdue_one: '{{count}} inspection is overdue',
    inspectionOverdue_other: '{{count}} inspections are overdue',
    gearExpiring_one: '{{count}} gear item expires soon',
    gearExpiring_other: '{{count}} gear items expire soon',
    gearExpiringToday_one: '{{count}} gear item expires today',
    gearExpiringToday_other: '{{count}} gear items expire today',
    gearExpired_one: '{{count}} gear item has expired',
    gearExpired_other: '{{count}} gear items have expired',
  },
  overflowTitle: 'Open Davit to keep your reminders coming',
  overflowBody: 'More inspections and expiry dates are waiting.',
};
