import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TemplatePicture } from '@/components/projects/TemplatePicture';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { StateMessage } from '@/components/ui/StateMessage';
import { TextButton } from '@/components/ui/TextButton';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import { useCatalogMutation } from '@/hooks/catalog/useCatalogMutation';
import { useStaffTemplates } from '@/hooks/catalog/useStaffTemplates';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { describeError } from '@/services/errors';
import { updateTemplate } from '@/services/staffCatalog';
import type { ProjectTemplate } from '@/types/api';
import { showToast } from '@/utils/showToast';

import { CatalogList } from './CatalogList';

function TemplateRow({ template }: { template: ProjectTemplate }): ReactNode {
  const styles = useStyles();
  const { id, name, active } = template;
  const isHidden = useCatalog().catalog?.templates.every((offeredTemplate) => offeredTemplate.id !== id);
  const { mutate, isPending } = useCatalogMutation((client, isActive: boolean) =>
    updateTemplate(client, id, { active: isActive }),
  );
  const activeStatus = isHidden && !isPending ? 'Hidden: it uses a discontinued part' : 'Active';
  const actionLabel = active ? 'Retire' : 'Restore';

  function toggleActive(): void {
    mutate(!active, {
      onSuccess: () => showToast(`“${name}” ${active ? 'retired' : 'restored'}.`),
      onError: (error) => showToast(describeError(error), 'error'),
    });
  }

  return (
    <ListRow
      title={name}
      subtitle={active ? activeStatus : 'Retired'}
      leading={
        <View style={[styles.picture, isHidden && styles.hiddenPicture]}>
          <TemplatePicture template={template} />
        </View>
      }
      badge={
        isPending ? (
          <Spinner label="Saving" />
        ) : (
          <TextButton
            label={actionLabel}
            accessibilityLabel={`${actionLabel} ${name}`}
            onPress={toggleActive}
          />
        )
      }
    />
  );
}

export function TemplateList(): ReactNode {
  const navigation = useNavigation();
  const { templates, ...queryState } = useStaffTemplates();

  return (
    <CatalogList
      {...queryState}
      entries={templates}
      // The key keeps a recycled row from inheriting another template's request.
      renderRow={(template) => <TemplateRow key={template.id} template={template} />}
      emptyState={
        <StateMessage
          icon="color-wand-outline"
          title="No templates yet"
          message="A template gives designers a finished cabin to start from."
          action={{ label: 'Add a template', onPress: () => navigation.navigate('NewTemplate', {}) }}
        />
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  picture: {
    width: 60,
    height: 76,
    overflow: 'hidden',
    borderRadius: 12,
    backgroundColor: colors.sceneBackground,
  },
  hiddenPicture: { opacity: 0.4 },
}));
