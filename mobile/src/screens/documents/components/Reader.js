import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showFailure } from '@/api/failures';
import { saveCopy, useFileCopy } from '@/api/fileCopies';
import { EmptyState } from '@/components/EmptyState';
import { AuthorizedImage } from '@/components/files/AuthorizedImage';
import { isPicture } from '@/components/files/FileRow';
import { IconButton } from '@/components/IconButton';
import { QueryFallback } from '@/components/query/QueryFallback';
import { ShimmerCards } from '@/components/query/Shimmer';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { formatDate } from '@/i18n/format';
import { PdfViewer } from '@/platform/pdf/PdfViewer';
import { DocumentMenu } from './DocumentMenu';

const ZOOM = 2;

const Padded = ({ children }) => <View className="flex-1 px-4">{children}</View>;

/** Shows PDFs and pictures from the device's copy, and hands anything else to another app. */
export function Reader({ document }) {
  const { t } = useTranslation('documents');
  const { id, title, file, updatedAt } = document;
  const query = useFileCopy({ kind: 'document', id }, file);
  const [zoomed, setZoomed] = useState(false);
  const [isBroken, setIsBroken] = useState(false);
  const copy = query.data;
  const showsPdf = copy && file.mime === 'application/pdf' && !isBroken;

  const download = copy && {
    label: t('files:download'),
    icon: Download,
    onPress: () => saveCopy(copy, file.name).catch(showFailure),
  };

  function content() {
    if (!copy)
      return (
        <Padded>
          <QueryFallback query={query} shimmerCount={1} />
        </Padded>
      );
    if (isPicture(file))
      return <AuthorizedImage file={{ uri: copy.uri }} label={title} contentFit="contain" />;
    if (!showsPdf)
      return <EmptyState icon={FileText} title={file.name} message={t('noPreview')} action={download} />;
    return (
      <PdfViewer
        uri={copy.uri}
        label={title}
        scale={zoomed ? ZOOM : 1}
        placeholder={
          <Padded>
            <ShimmerCards count={1} />
          </Padded>
        }
        onError={() => setIsBroken(true)}
      />
    );
  }

  const actions = (
    <>
      {showsPdf && (
        <IconButton
          icon={zoomed ? ZoomOut : ZoomIn}
          label={t(zoomed ? 'files:zoomOut' : 'files:zoomIn')}
          onPress={() => setZoomed(!zoomed)}
        />
      )}
      {document.canManage ? (
        <DocumentMenu document={document} download={download} />
      ) : (
        download && <IconButton {...download} />
      )}
    </>
  );
  return (
    <DetailScreen
      wide
      scroll={false}
      title={title}
      subtitle={t('updated', { date: formatDate(updatedAt) })}
      actions={actions}
    >
      {content()}
    </DetailScreen>
  );
}
