import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/config/theme';
import { SURFACE_LABELS } from '@/domain/design/designLabels';
import {
  findFirstIncompleteStep,
  findStep,
  hasSelection,
  type WizardStep,
} from '@/domain/design/wizardSteps';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import { useCabinDesign } from '@/hooks/design/useCabinDesign';
import { useProjectActions } from '@/hooks/projects/useProjects';
import { useTextureLookup } from '@/hooks/scene/useTextureLookup';
import { useAndroidBackButton } from '@/hooks/ui/useAndroidBackButton';
import type { Project } from '@/types/api';
import type { WallTarget } from '@/types/design';
import { showToast } from '@/utils/showToast';

import { OptionPicker } from './OptionPicker';
import { StepBar } from './StepBar';
import { WizardBody } from './WizardBody';
import { WizardCabin } from './WizardCabin';
import { WizardFooter } from './WizardFooter';
import { WizardHeader } from './WizardHeader';
import { WizardPanel } from './WizardPanel';
import { WizardPlaceholder } from './WizardPlaceholder';

interface WizardProps {
  project: Project;
  initialStep: WizardStep;
  initialWallTarget: WallTarget;
}

export function Wizard({ project, initialStep, initialWallTarget }: WizardProps): ReactNode {
  const navigation = useNavigation();
  const { editProject, finishProject } = useProjectActions();
  const { catalog, error, refresh } = useCatalog();
  const design = useCabinDesign(project);
  useTextureLookup(catalog);
  const [step, setStep] = useState(initialStep);
  const [wallTarget, setWallTarget] = useState(initialWallTarget);
  const canContinue = hasSelection(project, step.surface);
  const previousStep = findStep(step.number - 1);
  const nextStep = findStep(step.number + 1);

  const openStep = useLatestCallback((targetStep: WizardStep) => {
    setStep(targetStep);
    editProject(project.id, { currentStep: targetStep.number });
  });

  function finishDesign(): void {
    // "Edit step" on a Draft's Summary can skip steps.
    const incompleteStep = findFirstIncompleteStep(project);
    if (incompleteStep) {
      showToast(`Complete the ${SURFACE_LABELS[incompleteStep.surface]} step to finish.`, 'error');
      openStep(incompleteStep);
      return;
    }
    finishProject(project.id);
    navigation.dispatch(StackActions.popTo('Summary', { projectId: project.id }));
  }

  const goForward = useLatestCallback(() => (nextStep ? openStep(nextStep) : finishDesign()));
  const goBack = useLatestCallback(() => previousStep && openStep(previousStep));
  const openPreviousStep = previousStep && goBack;
  useAndroidBackButton(openPreviousStep);

  return (
    <Screen>
      <WizardHeader projectId={project.id} name={project.name} />
      <StepBar values={project} currentStep={step} onOpenStep={openStep} />
      {catalog && design ? (
        <WizardBody>
          <WizardCabin
            project={project}
            design={design}
            step={step}
            wallTarget={wallTarget}
            onWallTargetChange={setWallTarget}
          />
          <WizardPanel>
            <OptionPicker
              key={`${step.surface}/${wallTarget}`}
              project={project}
              design={design}
              catalog={catalog}
              surface={step.surface}
              wallTarget={wallTarget}
            />
            {step.surface === 'wall' && wallTarget === 'rear' && !canContinue && (
              <Banner
                tone="primary"
                icon="information-circle-outline"
                message="The side walls need a finish too."
                action={{ label: 'Choose', onPress: () => setWallTarget('sides') }}
                style={styles.notice}
              />
            )}
            <WizardFooter
              isLastStep={!nextStep}
              canContinue={canContinue}
              onBack={openPreviousStep}
              onContinue={goForward}
            />
          </WizardPanel>
        </WizardBody>
      ) : (
        <WizardPlaceholder error={error} onRetry={refresh} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: spacing.lg } });
