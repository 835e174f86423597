import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Eye from 'lucide-react-native/icons/eye';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MapGlyph from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { DISCLAIMER } from '../../words/disclaimer';

export function PrivacyScreen({ onBack }: { onBack(): void }): ReactNode {
  return (
    <Screen title="Privacy" onBack={onBack}>
      <SectionLabel>What we can't see</SectionLabel>
      <Row
        glyph={LockKeyhole}
        title="Where you are, or what you say"
        detail="Locations, names, places, messages, photos and voice notes are locked on your phone. Only the phones in your circle can open them."
      />

      <SectionLabel>What our server can see</SectionLabel>
      <Row
        glyph={Eye}
        title="That your phone is in a circle"
        detail="Also its internet address, when it sends something, whether it is paused or lost, and that an alert happened."
      />
      <Row
        glyph={Search}
        title="Your searches and rough area"
        detail="What you type into address search. To name a stop, your phone asks for all the addresses in an area about 5 km (3 miles) wide."
      />
      <Row
        glyph={CreditCard}
        title="Your circle's subscription"
        detail="Which member pays, and the store's receipt. It has no name or card number."
      />

      <SectionLabel>Good to know</SectionLabel>
      <Row
        glyph={Ban}
        title="No ads and no tracking"
        detail="There is no account, and no data is sold."
      />
      <Row
        glyph={CalendarClock}
        title="History is short"
        detail="Location history is deleted after 1 day, or after 30 days with a subscription."
      />
      <Row
        glyph={MapGlyph}
        title="Google draws the map"
        detail="It sees which part of the map is on your screen, your internet address and your kind of phone, but not your circle's pins."
      />
      <Row glyph={Siren} title="In an emergency" detail={DISCLAIMER} />
    </Screen>
  );
}
