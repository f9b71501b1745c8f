/** These load together, so that a student who loses the signal on the list can still ask. */
export { default as AskDoubtScreen } from './AskDoubtScreen';
export { default as StudentDoubtsSection } from './StudentDoubtsSection';
