export const workspaces = {
  createTitle: 'Create workspace',
  createIntro: 'Your workspace holds your batches, students and fees. It starts on the free Basic plan.',
  name: 'Tuition or institute name',
  city: 'City',
  create: 'Create workspace',
  tooMany: 'One account can own up to {{limit}} workspaces.',
  planNames: { basic: 'Basic', growth: 'Growth', enterprise: 'Enterprise' },
  planLabel: '{{plan}} plan',
  limits: {
    batches: 'Your plan allows {{limit}} active batches. Archive one or upgrade.',
    students: 'Your plan allows {{limit}} active students. Upgrade to add more.',
    storageBytes: 'Your plan’s storage is full. Delete some files or upgrade.',
    teamMembers: 'Your plan has no room for another team member. Upgrade to add more.',
    feature: 'This is part of the Growth and Enterprise plans.',
  },
};
