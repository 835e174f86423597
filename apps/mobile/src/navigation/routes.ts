import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Map: undefined;
  Chat: undefined;
  Places: undefined;
  Safety: undefined;
  Settings: undefined;
};

/** Every screen is about the selected circle. `id` is a member's unless a comment says otherwise. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Member: { id: string };
  Invite: undefined;
  NewCircle: undefined;
  JoinCircle: undefined;

  Profile: undefined;
  Members: undefined;
  SharingStatus: undefined;
  Appearance: undefined;
  Privacy: undefined;
  Transfer: undefined;

  Sos: undefined;
  /** The alert's id. */
  Alert: { id: string };
  HelpNear: { id: string };

  /** The place's id, or else a name to start a new place with. */
  PlaceEditor: { id?: string; name?: string };

  CheckIn: undefined;
  PickMeUp: undefined;
  ChooseDestination: { kind: 'onmyway' | 'walk' };
  /** The request's id. */
  Request: { id: string };
  Find: { id: string };

  Subscription: undefined;
  CircleLook: undefined;
  DrivingReport: { id: string };
  Trip: { id: string; tripId: string };
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const Stack = createNativeStackNavigator<Routes>();
