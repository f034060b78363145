export const onboarding = {
  subtitle: 'Lifeboat inspection reports',
  offlineTitle: 'Works with no signal',
  offlineBody: 'No account, no adverts, no tracking',
  privateTitle: 'Your records stay on this phone',
  privateBody: 'They leave only when you share them',
  noticeTitle: 'A support tool only',
  noticeBody:
    'Davit supports your inspections. It does not replace company procedures, manufacturer manuals or statutory rules.',
  accept: 'I understand',
};
