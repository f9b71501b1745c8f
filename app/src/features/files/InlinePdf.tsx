import type { FileReference } from '@tuition/core/files';
import { useState } from 'react';
import { View } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { createStyles, QueryView, RADIUS, spacing } from '../../ui';
import { useAttachmentUri } from './attachment';
import { PdfDocument, ZoomButtons } from './FileViewer';
import { FITTED_ZOOM } from './zoom';

/** Shows a PDF in the space that its siblings leave, so that it can be read beside other controls. */
export function InlinePdf({ workspaceId, file }: { workspaceId: string; file: FileReference }) {
  const styles = useStyles();
  const query = useAttachmentUri(workspaceId, file);
  const [zoomStore] = useState(() => createStore(() => FITTED_ZOOM));
  return (
    <View style={styles.frame}>
      <QueryView query={query}>
        {(uri) => <PdfDocument key={uri} uri={uri} zoomStore={zoomStore} />}
      </QueryView>
      <View style={styles.zoomButtons}>
        <ZoomButtons zoomStore={zoomStore} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { flex: 1, justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.mutedTint },
  zoomButtons: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    borderRadius: RADIUS,
    backgroundColor: colors.bar,
  },
}));
