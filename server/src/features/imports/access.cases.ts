import type { AccessCases } from '@tuition/dev/testing';

function buildInput({ params }) {
  return { ...params, source: { text: 'Name\nKabir Rao' } };
}

export const accessCases: AccessCases = {
  'imports.preview': { allowed: ['owner', 'manager'], buildInput },
  'imports.commit': { allowed: ['owner', 'manager'], buildInput },
};
