import type { InvitationFields } from '@tuition/core/team';
import { uploadFile } from '../../support/sampleFiles';
import { createSampleLogo } from '../../support/sampleLogo';
import { signInUser } from '../../support/users';
import type { DemoInstitute, DemoStep } from '../demoInstitute';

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
        email: 'tara@sunrise.example',
        role: 'teacher',
        batchIds: [science.batchId],
      });
      await inviteAndAccept(demo, 'Manoj Kulkarni', {
        email: 'manoj@sunrise.example',
        role: 'manager',
        batchIds: [],
      });
    },
  },
];
