import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ImagePickerSheet } from '@/components/media/ImagePickerSheet';
import { UploadProgress } from '@/components/media/UploadProgress';
import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { spacing } from '@/config/theme';
import type { CompanyFormValues } from '@/domain/account/companyDetails';
import { useImageUpload } from '@/hooks/images/useImageUpload';
import { describeError } from '@/services/errors';

import { CompanyLogo } from './CompanyLogo';

/** Uploads a logo as soon as it is picked, so that the letterhead can show it. */
export function LogoField({ control }: { control: Control<CompanyFormValues> }): ReactNode {
  const {
    field: { value: fileId, onChange },
  } = useController({ control, name: 'logoFileId' });
  const [isPicking, setIsPicking] = useState(false);
  const upload = useImageUpload({ purpose: 'companyLogo', onUploaded: (file) => onChange(file.id) });
  const pickLabel = fileId ? 'Replace' : 'Add';

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<CompanyLogo fileId={fileId} />}
          title="Logo"
          subtitle="PNG or JPEG"
          badge={
            <View style={styles.buttons}>
              {fileId !== null && (
                <TextButton
                  label="Remove"
                  accessibilityLabel="Remove logo"
                  color="onSurfaceMuted"
                  onPress={() => onChange(null)}
                />
              )}
              <TextButton
                label={pickLabel}
                accessibilityLabel={`${pickLabel} logo`}
                onPress={() => setIsPicking(true)}
              />
            </View>
          }
        />
      </ListGroup>
      {upload.isUploading && <UploadProgress label="Uploading logo" fraction={upload.progress} />}
      {upload.error && (
        <Banner
          tone="error"
          icon="alert-circle"
          title="Not uploaded."
          message={describeError(upload.error)}
          action={{ label: 'Retry', onPress: upload.retryUpload }}
        />
      )}
      <ImagePickerSheet
        purpose="companyLogo"
        isVisible={isPicking}
        onClose={() => setIsPicking(false)}
        onPicked={upload.startUpload}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: spacing.sm },
});
