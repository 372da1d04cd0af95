import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { ImagePickerSheet } from '@/components/media/ImagePickerSheet';
import { UploadProgress } from '@/components/media/UploadProgress';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Footer } from '@/components/ui/Footer';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/config/theme';
import type { CornerName } from '@/domain/textures/sampleCorners';
import type { PhotoMarking } from '@/hooks/textures/usePhotoMarking';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { describeTextureError } from '@/services/textures';
import type { LocalImage } from '@/types/design';
import type { Size } from '@/types/size';

import { CornerControls } from './CornerControls';
import { CornerEditor } from './CornerEditor';

const BACKDROP_BLUR_POINTS = 30;

function MarkingStatus({ marking: { error, upload, isConfirming } }: { marking: PhotoMarking }): ReactNode {
  if (error) {
    return <FieldError message={describeTextureError(error)} />;
  }
  if (isConfirming && upload.isUploading) {
    return <UploadProgress label="Uploading photo" fraction={upload.progress} />;
  }
  return (
    <>
      <Text role="heading" aria-level={2} variant="subtitle">
        Drag the four corners
      </Text>
      <Text variant="caption" color="onSurfaceVariant">
        {"Match them to your sample. We'll straighten the picture."}
      </Text>
    </>
  );
}

export function CornerStep({ marking, photo }: { marking: PhotoMarking; photo: LocalImage }): ReactNode {
  const styles = useStyles();
  const [editorSize, setEditorSize] = useState<Size>();
  const [selectedCorner, setSelectedCorner] = useState<CornerName>('topLeft');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const cornerProps = { corners: marking.corners, selectedCorner, onChange: marking.changeCorners };

  return (
    <View style={styles.step}>
      <Image
        source={{ uri: photo.uri }}
        accessibilityLabel=""
        cachePolicy="none"
        blurRadius={BACKDROP_BLUR_POINTS}
        style={styles.backdrop}
      />
      <View
        testID="corner-editor"
        onLayout={(event) => setEditorSize(event.nativeEvent.layout)}
        style={styles.editor}
      >
        {editorSize && (
          <CornerEditor {...cornerProps} photo={photo} size={editorSize} onSelect={setSelectedCorner} />
        )}
      </View>
      <ScrollView
        bounces={false}
        style={styles.panel}
        contentContainerStyle={[layoutStyles.column, styles.content]}
      >
        <View style={styles.status}>
          <MarkingStatus marking={marking} />
        </View>
        <CornerControls {...cornerProps} />
      </ScrollView>
      <Footer hasDivider={false}>
        <View style={styles.buttons}>
          <Button
            label="Retake"
            variant="outlined"
            isDisabled={marking.isConfirming}
            onPress={() => setIsPickerVisible(true)}
          />
          <Button
            label="Next"
            trailingIcon="arrow-forward"
            isLoading={marking.isConfirming}
            onPress={marking.confirmCorners}
            style={layoutStyles.fill}
          />
        </View>
      </Footer>
      <ImagePickerSheet
        purpose="materialPhoto"
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        onPicked={marking.choosePhoto}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { flex: 1, overflow: 'hidden', backgroundColor: colors.sceneBackground },
  backdrop: { position: 'absolute', inset: 0, opacity: 0.35 },
  editor: { flexGrow: 1, minHeight: 200 },
  panel: {
    flexGrow: 0,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  // Holds three lines of an error, so that the photo does not move when one appears.
  status: { minHeight: 54, justifyContent: 'center', paddingHorizontal: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.md },
}));
