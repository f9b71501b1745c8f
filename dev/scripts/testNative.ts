/** Starts the real server with the demo institute, and runs jest against it as each platform. Arguments go to jest. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import express from 'express';
import { listScreenVisits } from '../demo/screenVisits';
import type { NativeFixture } from '../native/tests/support/NativeFixture';
import { addActiveStudent, createClassroom } from '../support/classroom';
import { createAssignment } from '../support/classwork';
import { findSignInCode } from '../support/mailCatcher';
import { createNotebookPhoto } from '../support/sampleFiles';
import { signInUser, type SignedInUser } from '../support/users';
import startTestDatabase from '../testing/startTestDatabase';
import { startTestServer, type TestServer } from '../testing/startTestServer';

const PLATFORMS = process.env.NATIVE_PLATFORM ? [process.env.NATIVE_PLATFORM] : ['android', 'ios'];

function toSession({ userId, token }: SignedInUser) {
  return { userId, token };
}

async function createClassroomFixture(server: TestServer): Promise<NativeFixture['classroom']> {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  const { contentId } = await createAssignment(classroom);
  return {
    owner: toSession(classroom.owner),
    student: toSession(student),
    newcomer: toSession(await signInUser(server, 'Riya Chawla')),
    joinCode: classroom.joinCode,
    params: { ...student.params, contentId },
    photoBase64: (await createNotebookPhoto()).buffer.toString('base64'),
  };
}

async function runJest(platform: string, fixturePath: string): Promise<boolean> {
  const jestPath = createRequire(import.meta.url).resolve('jest/bin/jest');
  const jest = spawn(
    process.execPath,
    [jestPath, '--config=dev/native/tests/jest.config.cjs', '--runInBand', ...process.argv.slice(2)],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        TZ: 'Asia/Kolkata',
        NATIVE_PLATFORM: platform,
        NATIVE_FIXTURE_FILE: fixturePath,
      },
    },
  );
  const [exitCode] = await once(jest, 'exit');
  return exitCode === 0;
}

const stopDatabase = await startTestDatabase();
const testRoutes = express.Router();
const server = await startTestServer({ webApp: testRoutes });
try {
  const visits = (await listScreenVisits(await server.loadDemoData())).map(({ name, path, user }) => ({
    name,
    path,
    session: toSession(user),
  }));
  testRoutes.get('/test/sign-in-code/:email', (request, response) => {
    response.json(findSignInCode(server.mailCatcher, request.params.email));
  });
  for (const platform of PLATFORMS) {
    const fixture: NativeFixture = {
      serverUrl: server.url,
      clockOffsetMs: server.clock.getOffsetMs(),
      visits,
      classroom: await createClassroomFixture(server),
    };
    const fixturePath = join(server.filesDirectory, 'nativeFixture.json');
    await writeFile(fixturePath, JSON.stringify(fixture));
    if (!(await runJest(platform, fixturePath))) process.exitCode = 1;
  }
} finally {
  await server.stop();
  await stopDatabase?.();
}
