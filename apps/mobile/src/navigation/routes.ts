import type { IdeaStage } from '@creator-planner/core/records/idea';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Trends: undefined;
  Create: undefined;
  /** `date` selects the week to display. `postDraftId` opens that draft's Post now sheet. */
  Planner: { date?: string; postDraftId?: string } | undefined;
  Library: undefined;
  Profile: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  SignInCode: { email: string };
  FirstSync: undefined;
  Onboarding: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  TrendDetail: { trendId: string };
  Watchlist: undefined;

  Drafts: undefined;
  PostBuilder: { trendId: string } | undefined;
  AdaptDraft: { draftId: string };
  Pipeline: { stage: IdeaStage } | undefined;
  IdeaEditor: { ideaId: string };
  InstagramLab: undefined;
  YouTubeLab: undefined;

  DraftEditor: { draftId: string };
  SlidesEditor: { draftId: string; slideIndex?: number };
  ScriptEditor: { draftId: string; sectionIndex?: number };
  CarouselExport: { draftId: string };
  Teleprompter: { draftId: string };

  /** Picks a draft, or takes pasted text, to audit. */
  AuditSource: undefined;
  PostAudit: { draftId: string };

  FillWeek: { weekStart: string };

  LibraryItemEditor: { itemId: string } | undefined;

  EditProfile: undefined;
  TimeZone: undefined;
  Voice: undefined;
  SyncStatus: undefined;
};

export type RouteName = keyof StackParamList | keyof TabParamList;

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
