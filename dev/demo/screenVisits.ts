/** The URL of every screen, tab and section in the demo institute, for the tests that open all of them. */
import { addPendingStudent, type EnrolledStudent } from '../support/classroom';
import { createAssignment, recordPaperTest, submitPages } from '../support/classwork';
import { createExam, QUESTION_FIELDS, sitExam } from '../support/exams';
import { startLiveClass } from '../support/liveRoom';
import { addRollStudent, createLinkToken } from '../support/roll';
import { addExtraClass, getServerDate } from '../support/timetable';
import { signInUser, type SignedInUser } from '../support/users';
import type { DemoInstitute } from './demoInstitute';

export interface ScreenVisit {
  /** A screen's name in the feature registry, or an extension's kind and name, such as `staffTabs/Home`. */
  name: string;
  user: SignedInUser;
  path: string;
}

type PathsByName = Record<string, string>;
type RecordIds = Awaited<ReturnType<typeof createRecords>>;

async function createRecords(demo: DemoInstitute, student: EnrolledStudent) {
  const { server, owner, maths } = demo;
  const assignment = await createAssignment(maths, {
    title: 'Word problems on speed, distance and time',
    body: '<p>Form the equation first. <b>Show every step.</b></p><ol><li>$x^2 - 5x + 6 = 0$</li></ol>',
  });
  const paperTest = await recordPaperTest(maths, { title: 'Unit test' }, [
    { studentId: student.studentId, marks: 17.5 },
  ]);
  const doubt = await student.api.doubts.ask({ ...student.params, text: 'Why is the speed never negative?' });
  await owner.api.doubts.reply({ ...maths.params, doubtId: doubt.id, text: 'Speed has no direction.' });
  const announcement = await owner.api.announcements.send({
    ...maths.params,
    title: 'Unit test on Friday',
    body: 'It covers chapters 3 and 4.',
  });
  const exam = await createExam(maths);
  await sitExam(student, exam, ['B', 'A', '']);
  await owner.api.exams.release(exam);
  const runningExam = await createExam(maths, { title: 'Mock test 2', durationMinutes: 180 });
  await student.api.exams.start({ ...runningExam, ...student.params });
  return {
    examId: exam.contentId,
    runningExamId: runningExam.contentId,
    questionId: (await owner.api.questions.create({ ...maths.params, ...QUESTION_FIELDS })).id,
    contentId: assignment.contentId,
    submissionId: (await submitPages(student, assignment)).submissionId,
    paperTestId: paperTest.contentId,
    doubtId: doubt.id,
    announcementId: announcement.id,
    classKey: (await addExtraClass(maths, getServerDate(server))).classKey,
    teacherId: (await signInUser(server, 'Tara Nair', 'tara@sunrise.example')).userId,
    liveSessionId: (await startLiveClass(maths)).liveSessionId,
  };
}

function buildOwnerPaths({ params }: EnrolledStudent, ids: RecordIds): PathsByName {
  const workspace = `/w/${params.workspaceId}`;
  const batch = `${workspace}/batches/${params.batchId}`;
  const student = `${workspace}/students/${params.studentId}`;
  const content = `${batch}/content/${ids.contentId}`;
  return {
    'staffTabs/Home': `${workspace}/home`,
    'staffTabs/Batches': `${workspace}/batches`,
    'staffTabs/Students': `${workspace}/students`,
    'staffTabs/Files': `${workspace}/files`,
    'staffTabs/Messages': `${workspace}/messages`,
    'staffTabs/More': `${workspace}/more`,
    Batch: batch,
    'batchSections/content': `${batch}?section=content`,
    'batchSections/students': `${batch}?section=students`,
    'batchSections/doubts': `${batch}?section=doubts`,
    'batchSections/live': `${batch}?section=live`,
    'batchSections/fees': `${batch}?section=fees`,
    NewBatch: `${workspace}/new-batch`,
    EditBatch: `${batch}/edit`,
    BatchInvite: `${batch}/invite`,
    PromoteBatch: `${batch}/promote`,
    Student: student,
    'studentPageSections/overview': `${student}?section=overview`,
    'studentPageSections/attendance': `${student}?section=attendance`,
    'studentPageSections/fees': `${student}?section=fees`,
    'studentPageSections/marks': `${student}?section=marks`,
    'studentPageSections/parents': `${student}?section=parents`,
    AddStudent: `${workspace}/new-student`,
    EditStudent: `${student}/edit`,
    Import: `${workspace}/import`,
    NewContent: `${batch}/new-content`,
    Content: content,
    EditContent: `${content}/edit`,
    Evaluate: `${content}/submissions/${ids.submissionId}`,
    PendingSubmissions: `${workspace}/to-evaluate`,
    Gradebook: `${batch}/gradebook`,
    MarksGrid: `${batch}/content/${ids.paperTestId}/marks`,
    QuestionBank: `${workspace}/questions`,
    NewQuestion: `${workspace}/new-question`,
    EditQuestion: `${workspace}/questions/${ids.questionId}`,
    ImportQuestions: `${workspace}/paste-questions`,
    NewExam: `${batch}/new-test`,
    Exam: `${batch}/tests/${ids.examId}`,
    ExamSchedule: `${batch}/tests/${ids.runningExamId}/edit`,
    Doubt: `${batch}/doubts/${ids.doubtId}`,
    NewAnnouncement: `${workspace}/new-announcement`,
    Announcement: `${workspace}/announcements/${ids.announcementId}`,
    Timetable: `${workspace}/timetable`,
    Holidays: `${workspace}/holidays`,
    Attendance: `${batch}/attendance/${ids.classKey}`,
    Registers: `${workspace}/attendance`,
    Register: `${batch}/register`,
    Parents: `${workspace}/parents`,
    Fees: `${workspace}/fees`,
    PaymentSettings: `${workspace}/online-payments`,
    Analytics: `${workspace}/analytics`,
    Activity: `${workspace}/activity`,
    Plan: `${workspace}/plan`,
    Team: `${workspace}/team`,
    InviteMember: `${workspace}/team/invite`,
    TeamMember: `${workspace}/team/members/${ids.teacherId}`,
    TransferOwnership: `${workspace}/team/transfer`,
    WorkspaceSettings: `${workspace}/settings`,
    WorkspaceExport: `${workspace}/export`,
    DeleteWorkspace: `${workspace}/settings/delete`,
    Meetings: `${workspace}/meetings`,
    NewMeeting: `${workspace}/new-meeting`,
    LiveAttendance: `${workspace}/live/${ids.liveSessionId}/attendance`,
    LiveRoom: `${workspace}/live/${ids.liveSessionId}`,
  };
}

function buildStudentPaths({ params }: EnrolledStudent, ids: RecordIds): PathsByName {
  const student = `/s/${params.workspaceId}/${params.studentId}`;
  const batch = `${student}/batches/${params.batchId}`;
  return {
    'studentTabs/Home': '/study/home',
    'studentTabs/MyTimetable': '/study/timetable',
    'studentTabs/Announcements': '/study/announcements',
    'studentTabs/MyFees': '/study/fees',
    'studentTabs/More': '/study/more',
    StudentBatch: batch,
    'studentBatchSections/content': `${batch}?section=content`,
    'studentBatchSections/doubts': `${batch}?section=doubts`,
    'studentBatchSections/live': `${batch}?section=live`,
    StudentContent: `${batch}/content/${ids.contentId}`,
    StudentExam: `${batch}/tests/${ids.runningExamId}`,
    ExamSolutions: `${batch}/tests/${ids.examId}/solutions`,
    AskDoubt: `${batch}/ask-doubt`,
    StudentDoubt: `${batch}/doubts/${ids.doubtId}`,
    StudentAnnouncement: `${student}/announcements/${ids.announcementId}`,
    StudentFees: `${student}/fees`,
    StudentTimetable: `${student}/timetable`,
    MyMarks: '/my-marks',
    Notifications: '/notifications',
    NotificationSettings: '/notifications/settings',
    UnsentWork: '/unsent',
    AddSibling: '/add-sibling',
    Profile: '/profile',
    DeleteAccount: '/delete-account',
    StudentLiveRoom: `${student}/live/${ids.liveSessionId}`,
  };
}

async function buildNewcomerPaths(demo: DemoInstitute, { email }: SignedInUser): Promise<PathsByName> {
  const { owner, workspaceId, maths, science } = demo;
  await owner.api.team.invite({ workspaceId, email, role: 'teacher', batchIds: [science.batchId] });
  const linkToken = await createLinkToken(demo, await addRollStudent(science, { name: 'Dev Malhotra' }));
  return {
    Welcome: '/welcome',
    CreateWorkspace: '/new-workspace',
    Join: '/join',
    JoinPreview: `/join/${maths.joinCode}`,
    ConnectStudent: `/connect/${linkToken}`,
    Invitations: '/invitations',
  };
}

function buildVisits(user: SignedInUser, paths: PathsByName): ScreenVisit[] {
  return Object.entries(paths).map(([name, path]) => ({ name, user, path }));
}

/** Adds the records that the screens show to `demo`, and starts a live class. A user's live room comes last. */
export async function listScreenVisits(demo: DemoInstitute): Promise<ScreenVisit[]> {
  const [student] = demo.maths.students;
  if (!student) throw new Error('demo.maths has no students');
  await addPendingStudent(demo.maths, 'Venkata Satyanarayana Subramaniam');
  const ids = await createRecords(demo, student);
  const newcomer = await signInUser(demo.server, 'Sunita Malhotra');
  return [
    ...buildVisits(demo.owner, buildOwnerPaths(student, ids)),
    ...buildVisits(student, buildStudentPaths(student, ids)),
    ...buildVisits(newcomer, await buildNewcomerPaths(demo, newcomer)),
  ];
}
