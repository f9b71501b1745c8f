import { PDF_MIME_TYPE, type FileReference } from '@tuition/core/files';
import FileText from 'lucide-react-native/icons/file-text';
import { Image } from 'react-native';
import { useSavedFile, useShareDownload } from '../../offline';
import { ListRow, QueryView, RowGroup } from '../../ui';

function StoredImage({ workspaceId, file }: { workspaceId: string; file: FileReference }) {
  const query = useSavedFile(file.id, 'files.download', { workspaceId, fileId: file.id });
  return (
    <QueryView query={query}>
      {(uri) =>
        uri !== null && (
          <Image aria-label={file.name} source={{ uri }} resizeMode="contain" style={{ height: 360 }} />
        )
      }
    </QueryView>
  );
}

export function AttachmentList({ workspaceId, files }: { workspaceId: string; files: FileReference[] }) {
  const shareDownload = useShareDownload();
  return (
    <RowGroup>
      {files.map((file) =>
        file.mime === PDF_MIME_TYPE ? (
          <ListRow
            key={file.id}
            icon={FileText}
            title={file.name}
            onPress={() => shareDownload('files.download', { workspaceId, fileId: file.id }, file)}
          />
        ) : (
          <StoredImage key={file.id} workspaceId={workspaceId} file={file} />
        ),
      )}
    </RowGroup>
  );
}
