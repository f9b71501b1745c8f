import { serializeAnswerKey } from '@tuition/core/questions';
import { getCollection } from '../../access';
import type { Cell } from '../../documents/spreadsheet';
import type { ServerFeature } from '../../feature';
import type { WorkspaceScope } from '../../scope';
import { questionCollection } from './store';

const COLUMN_NAMES = ['subject', 'chapter', 'text', 'options', 'answer', 'solution'] as const;

async function* generateRows(scope: WorkspaceScope): AsyncGenerator<Cell[]> {
  const fields = ['subject', 'chapter', 'text', 'options', 'key', 'solution'] as const;
  for await (const question of getCollection(scope, questionCollection).iterate({}, { fields })) {
    const { subject, chapter, text, options, key, solution } = question;
    yield [subject, chapter, text, options.join('\n'), serializeAnswerKey(key), solution];
  }
}

export const questionsFeature: ServerFeature = {
  collections: [questionCollection],
  listExportSheets: (scope) => [
    {
      name: scope.translate('questions.title'),
      columns: COLUMN_NAMES.map((name) => scope.translate(`questions.${name}`)),
      rows: generateRows(scope),
    },
  ],
};
