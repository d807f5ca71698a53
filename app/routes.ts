import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { GuideTopicId } from '@/lib/guide-topic';
import type { Draft, SiteFormValues } from '@/lib/site-form';
import type { SlopeMeasurement } from '@/lib/slope-measurement';

export type TabParams = { SiteList: undefined; Guide: undefined; Settings: undefined };

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  SiteForm: {
    /** The values that the form starts from and that changes are measured against. */
    draft: Draft;
    /** The unsaved values that were stored before the app was killed. */
    restoredValues?: SiteFormValues;
    /** Set by the slope measurement screen when it returns. */
    measurement?: SlopeMeasurement;
  };
  /** `asksBeforeReplacing` is true when the form has a slope or heading that was set by hand. */
  SlopeMeasurement: { asksBeforeReplacing: boolean };
  LevelCalibration: undefined;
  SiteDetail: { siteId: string };
  Photo: { photoUri: string };
  Layout: { siteId: string };
  WindForm: { draft: Draft };
  DoorAlignment: { doorBearingDeg: number };
  AreaComparison: { areaKey: string };
  Checklist: undefined;
  GuideTopic: { topicId: GuideTopicId };
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<'Tabs'>
>;
