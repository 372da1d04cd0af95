import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { NewMaterial, Project, Surface } from './api';
import type { CabinDesign, CameraPreset, DetailsSection, Fitting, WallSide } from './design';
import type { PreparedImage } from './images';

export type TabParamList = {
  Projects: undefined;
  Support: undefined;
  Staff: undefined;
  Profile: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  CodeEntry: { phone: string; resendAfterSeconds: number };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /**
   * `step` is from 1 to 4 and defaults to the project's current step. `walls` defaults to all.
   * With `isSingleStep`, "Done" returns to the previous screen.
   */
  Wizard: { projectId: string; step?: number; walls?: WallSide[]; isSingleStep?: boolean };
  /** `design` is an unsaved draft of the project `subject`. */
  Visualizer: (
    | { projectId: string }
    | { revisionId: string }
    | { subject: Pick<Project, 'id' | 'name'>; design: CabinDesign }
  ) & { preset?: CameraPreset };
  Summary: { projectId: string };
  JobDetails: { projectId: string };
  /** With `previousRevisionId`, the screen lists the changes since that revision. */
  Revision: { revisionId: string; previousRevisionId?: string };
  QuoteRequest: { projectId: string };
  CompanyDetails: undefined;
  /** `fitting` opens the Fittings section on that panel. */
  CabinDetails: { projectId: string; section?: DetailsSection; fitting?: Fitting };
  Compare: { projectIds: string[] };
  /** Without `image`, the screen reframes the project's current print. */
  PrintFraming: { projectId: string; image?: PreparedImage };
  /** `walls` is ignored for a floor. Without `photo`, the screen asks for one. */
  OwnSample: { projectId: string; surface: NewMaterial['surface']; walls: WallSide[]; photo?: PreparedImage };
  NewTicket: { draftName: string } | undefined;
  Ticket: { ticketId: string };
  /** `isCopy` starts a new option from `optionId`. DoorFinish sets `createdFinishName` when it returns. */
  CatalogOption: { surface: Surface; optionId?: string; isCopy?: boolean; createdFinishName?: string };
  DoorFinish: { finishName?: string; isForDoor?: boolean };
  NewTemplate: { projectId?: string };
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
