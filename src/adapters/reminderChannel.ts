/** The Android notification channel of all reminders. */
export const REMINDER_CHANNEL_ID = 'reminders';
