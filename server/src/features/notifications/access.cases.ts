import { SIGNED_IN_CALLERS, type AccessCases } from '@tuition/dev/testing';

const allowed = SIGNED_IN_CALLERS;

export const accessCases: AccessCases = {
  'notifications.list': { allowed, buildInput: () => ({}) },
  'notifications.getSummary': { allowed },
  'notifications.markRead': { allowed, buildInput: () => ({ notificationId: '0'.repeat(24) }) },
  'notifications.markPathRead': { allowed, buildInput: () => ({ path: '/study/home' }) },
  'notifications.markAllRead': { allowed },
  'notifications.getPreferences': { allowed },
  'notifications.setPreference': { allowed, buildInput: () => ({ kind: 'marks', isEnabled: false }) },
  'notifications.registerDevice': {
    allowed,
    buildInput: (_fixture, caller) => ({ target: { type: 'fcmToken', token: caller } }),
  },
};
