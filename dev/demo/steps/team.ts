import type { InvitationFields } from '@tuition/core/team';
import { uploadFile } from '../../support/sampleFiles';
import { createSampleLogo } from '../../support/sampleLogo';
import { signInUser } from '../../support/users';
import { DEMO_MANAGER_EMAIL, DEMO_TEACHER_EMAIL, type DemoInstitute, type DemoStep } from '../demoInstitute';

async function inviteAndAccept(
  { server, owner, workspaceId }: DemoInstitute,
  name: string,
  fields: InvitationFields,
) {
  const { id: invitationId } = await owner.api.team.invite({ workspaceId, ...fields });
  const invitee = await signInUser(server, name, fields.email);
  await invitee.api.team.acceptInvitation({ invitationId });
}

export const demoSteps: DemoStep[] = [
  {
    daysAgo: 60,
    async run(demo) {
      const { owner, workspaceId, science } = demo;
      await owner.api.workspaces.setLogo({
        workspaceId,
        fileId: await uploadFile(owner, workspaceId, await createSampleLogo()),
      });
      await inviteAndAccept(demo, 'Tara Nair', {
        email: DEMO_TEACHER_EMAIL,
        role: 'teacher',
        batchIds: [science.batchId],
      });
      await inviteAndAccept(demo, 'Manoj Kulkarni', {
        email: DEMO_MANAGER_EMAIL,
        role: 'manager',
        batchIds: [],
      });
    },
  },
];
