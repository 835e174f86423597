import Ambulance from 'lucide-react-native/icons/ambulance';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import { useAction } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-app';
import { callLabel, type EmergencyLine } from '../../safety/emergency-numbers';
import { callLink } from '../../words/links';
import { useEmergencyNumbers } from './use-emergency-numbers';

export function EmergencyCallRows(): ReactNode {
  const { territory, lines } = useEmergencyNumbers();
  const detail = territory
    ? `Emergency · ${territory}`
    : 'Emergency number on most mobile networks';
  return lines.map((line) => <CallRow key={callLabel(line)} line={line} detail={detail} />);
}

function CallRow({ line, detail }: { line: EmergencyLine; detail: string }): ReactNode {
  const call = useAction(useApp().ports.otherApps.open);
  return (
    <Row
      glyph={line.reaches === 'ambulance' ? Ambulance : PhoneCall}
      title={callLabel(line)}
      detail={call.error ?? detail}
      onPress={() => call.run(callLink(line.number))}
    />
  );
}
