import { FILE_LIST_VIEWS, formatFileSize, type FileListView } from '@tuition/core/files';
import type { Translate } from '@tuition/core/i18n';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useApiWrite, usePagedQuery, type PageItem } from '../../api';
import { useFormat, useTranslate } from '../../i18n';
import { useDeleteDownloads } from '../../offline';
import { useWorkspace } from '../../session';
import {
  Chips,
  DataList,
  IconButton,
  joinDetails,
  ListRow,
  Screen,
  Text,
  useFeedback,
  type Column,
} from '../../ui';
import { FileViewer } from './FileViewer';
import { FreeSpaceSheet } from './FreeSpaceSheet';
import { StorageSummary } from './StorageSummary';
import { FileThumbnail } from './StoredImage';

type ListedFile = PageItem<'files.list'>;

function describeUses(t: Translate, { uses: [firstUse, ...otherUses] }: ListedFile): string {
  if (!firstUse) return t('files.unused');
  return joinDetails(
    t(`files.useKinds.${firstUse.kind}`),
    firstUse.label,
    firstUse.batchTitle,
    otherUses.length > 0 && t('files.moreUses', { count: otherUses.length }),
  );
}

function DeleteFileButton({ file }: { file: ListedFile }) {
  const t = useTranslate();
  const { workspaceId } = useWorkspace();
  const { confirmAction, showToast } = useFeedback();
  const deleteFile = useApiWrite('files.delete');
  const deleteDownloads = useDeleteDownloads();

  async function confirmAndDelete() {
    const size = formatFileSize(file.sizeBytes);
    const isConfirmed = await confirmAction({
      title: t('files.deleteTitle'),
      message: t('files.deleteMessage', { name: file.name, size }),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    await deleteFile({ workspaceId, fileId: file.id });
    await deleteDownloads(file.id);
    showToast(t('files.freed', { size }));
  }

  if (!file.canDelete) return null;
  return (
    <IconButton icon={Trash} label={t('files.deleteFile', { name: file.name })} onPress={confirmAndDelete} />
  );
}

export default function FilesTab() {
  const t = useTranslate();
  const { formatDate } = useFormat();
  const { workspaceId, hasPermission } = useWorkspace();
  const [view, setView] = useState<FileListView>('newest');
  const [openFile, setOpenFile] = useState<ListedFile | null>(null);
  const [isFreeingSpace, setIsFreeingSpace] = useState(false);
  const query = usePagedQuery('files.list', { workspaceId, view }, { keepsPreviousData: true });

  const columns: Column<ListedFile>[] = [
    {
      title: t('files.columns.name'),
      flex: 2,
      onPress: setOpenFile,
      renderCell: (file) => (
        <>
          <FileThumbnail workspaceId={workspaceId} file={file} />
          <Text variant="strong" color="brand" numberOfLines={2}>
            {file.name}
          </Text>
        </>
      ),
    },
    { title: t('files.columns.uses'), flex: 3, renderCell: (file) => describeUses(t, file) },
    { title: t('files.columns.date'), width: 100, renderCell: (file) => formatDate(file.createdAt) },
    {
      title: t('files.columns.size'),
      width: 72,
      alignsRight: true,
      renderCell: (file) => formatFileSize(file.sizeBytes),
    },
    { title: '', width: 48, renderCell: (file) => <DeleteFileButton file={file} /> },
  ];

  return (
    <Screen
      title={t('files.title')}
      mainAction={
        hasPermission('workspace.manage') &&
        Boolean(query.data?.usedBytes) && {
          label: t('files.freeSpace'),
          onPress: () => setIsFreeingSpace(true),
        }
      }
    >
      <DataList
        query={query}
        columns={columns}
        empty={{ icon: FolderOpen, title: t('files.emptyTitle'), message: t('files.emptyMessage') }}
        header={
          <>
            {query.data && <StorageSummary {...query.data} />}
            <Chips
              scrolls
              label={t('files.viewLabel')}
              options={FILE_LIST_VIEWS.map((value) => ({ value, label: t(`files.views.${value}`) }))}
              value={view}
              onChange={setView}
            />
          </>
        }
        renderRow={(file) => (
          <ListRow
            leading={<FileThumbnail workspaceId={workspaceId} file={file} />}
            title={file.name}
            subtitle={describeUses(t, file)}
            controls={<DeleteFileButton file={file} />}
            onPress={() => setOpenFile(file)}
          >
            <Text variant="caption">
              {joinDetails(formatFileSize(file.sizeBytes), formatDate(file.createdAt))}
            </Text>
          </ListRow>
        )}
      />
      {openFile && (
        <FileViewer workspaceId={workspaceId} files={[openFile]} onClose={() => setOpenFile(null)} />
      )}
      {isFreeingSpace && <FreeSpaceSheet onClose={() => setIsFreeingSpace(false)} />}
    </Screen>
  );
}
