import { getUserNames } from '../../access';
import type { WorkspaceScope } from '../../scope';
import { addStudentNames } from '../students';
import type { PostDocument } from './store';

/** A student's post carries the Student's name, because siblings may share the login. */
export async function addAuthorNames<Post extends PostDocument>(
  scope: WorkspaceScope,
  posts: Post[],
): Promise<(Post & { authorName: string })[]> {
  const [students, staffNames] = await Promise.all([
    addStudentNames(
      scope,
      posts.flatMap(({ studentId }) => (studentId ? [{ studentId }] : [])),
    ),
    getUserNames(
      scope,
      posts.filter((post) => post.studentId === null).map(({ userId }) => userId),
    ),
  ]);
  const studentNames = new Map(students.map(({ studentId, studentName }) => [studentId, studentName]));
  return posts.map((post) => ({
    ...post,
    authorName: (post.studentId ? studentNames.get(post.studentId) : staffNames.get(post.userId)) ?? '',
  }));
}
