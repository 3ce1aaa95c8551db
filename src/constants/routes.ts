import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ClipInfo } from '../domain/clip';

export type TabParams = {
  Add: undefined;
  Queue: undefined;
  History: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  Preview: { clip: ClipInfo };
  Links: { links: string[] };
  About: undefined;
  Licences: undefined;
};
