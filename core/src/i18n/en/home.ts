export const home = {
  title: 'Home',
  greeting: 'Hello, {{name}}',
  activeStudents: 'Active students',
  batches: 'Batches',
  toEvaluate: 'To evaluate',
  feeDues: 'Fee dues',
  joinRequests_one: '1 student is waiting for approval',
  joinRequests_other: '{{count}} students are waiting for approval',
  review: 'Review',
  collectFees: 'Collect fees',
  announce: 'Announce',
  setup: {
    title: 'Get started',
    steps: {
      workspace: 'Name your tuition',
      batch: 'Create your first batch',
      student: 'Add your first student',
    },
    hints: {
      batch:
        'A subject, its timings and a monthly fee are enough. Already keep a sheet? Bring it in instead.',
      student:
        'Invite them with the batch’s link or QR, then approve them here. A child with no phone can be added by name.',
    },
    addByName: 'Add by name',
  },
  todaysClasses: 'Today’s classes',
  noClassesToday: 'No classes today.',
  pendingSubmissions: 'Pending submissions',
  noPendingSubmissions: 'Nothing is waiting to be evaluated.',
  nextClass: 'Next class',
  dueWork: 'Due work',
  noDueWork: 'Nothing is due. Well done.',
  myBatches: 'My batches',
  noBatchesTitle: 'Join your first batch',
  noBatchesMessage: 'Ask your tutor for the batch code, link or QR.',
};
