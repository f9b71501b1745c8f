export * from './PersonalLinkGate';
export * from './StudentSwitcher';
export * from './useSelectedStudents';
export * from './useStudentSearch';
export * from './useInstituteChoice';
export * from './useSiblings';
