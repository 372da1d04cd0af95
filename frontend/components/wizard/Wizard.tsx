import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Screen } from '@/components/ui/Screen';
import { SURFACE_LABELS } from '@/domain/design/designLabels';
import {
  findChangedStep,
  findFirstIncompleteStep,
  findStep,
  hasSelection,
  type WizardStep,
} from '@/domain/design/wizardSteps';
import type { EditableProject } from '@/domain/projects/projectFields';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import { useCabinDesign } from '@/hooks/design/useCabinDesign';
import { useDesignHistory } from '@/hooks/design/useDesignHistory';
import { useWallTarget } from '@/hooks/design/useWallTarget';
import { useProjectActions } from '@/hooks/projects/useProjects';
import { useAndroidBackButton } from '@/hooks/ui/useAndroidBackButton';
import type { ProjectChanges, WallSide } from '@/types/design';
import { showToast } from '@/utils/showToast';

import { OptionPicker } from './OptionPicker';
import { StepBar } from './StepBar';
import { WizardBody } from './WizardBody';
import { WizardCabin } from './WizardCabin';
import { WizardFooter } from './WizardFooter';
import { WizardHeader } from './WizardHeader';
import { WizardPlaceholder } from './WizardPlaceholder';

interface WizardProps {
  project: EditableProject;
  initialStep: WizardStep;
  initialWalls: readonly WallSide[];
  /** Offers only `initialStep`, and then returns to the previous screen. */
  isSingleStep: boolean;
}

export function Wizard({ project, initialStep, initialWalls, isSingleStep }: WizardProps): ReactNode {
  const navigation = useNavigation();
  const { editProject, finishProject } = useProjectActions();
  const { catalog, error, refresh } = useCatalog();
  const design = useCabinDesign(project);
  const [step, setStep] = useState(initialStep);
  // Remounts the options after an undo, which scrolls to the restored selection.
  const [revertCount, setRevertCount] = useState(0);
  const wallTarget = useWallTarget(project.secondEntranceWall, initialWalls);
  const canContinue = hasSelection(project, step.surface);
  const previousStep = isSingleStep ? undefined : findStep(step.number - 1);
  const nextStep = findStep(step.number + 1);

  const openStep = useLatestCallback((targetStep: WizardStep) => {
    setStep(targetStep);
    editProject(project.id, { currentStep: targetStep.number });
  });

  function showRevertedChange(changes: ProjectChanges): void {
    const changedStep = findChangedStep(changes);
    if (changedStep) {
      openStep(changedStep);
      setRevertCount(revertCount + 1);
    } else {
      showToast('Size & fittings changed back.');
    }
  }

  const history = useDesignHistory(project, showRevertedChange);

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
      {!isSingleStep && <StepBar values={project} currentStep={step} onOpenStep={openStep} />}
      {catalog && design ? (
        <WizardBody
          cabin={
            <WizardCabin
              projectId={project.id}
              design={design}
              catalog={catalog}
              step={step}
              history={history}
              wallTarget={wallTarget}
            />
          }
          options={
            <OptionPicker
              key={`${step.surface}/${revertCount}`}
              project={project}
              design={design}
              catalog={catalog}
              surface={step.surface}
              wallTarget={wallTarget}
            />
          }
          footer={
            isSingleStep ? (
              <Footer hasDivider={false}>
                <Button label="Done" trailingIcon="checkmark" onPress={() => navigation.goBack()} />
              </Footer>
            ) : (
              <WizardFooter
                key={step.number}
                isLastStep={!nextStep}
                canContinue={canContinue}
                onBack={openPreviousStep}
                onContinue={goForward}
              />
            )
          }
        />
      ) : (
        <WizardPlaceholder error={error} onRetry={refresh} />
      )}
    </Screen>
  );
}
