import { cellOf, HELP_CELL_DEG, type HelpKind, type LatLon } from '@homeport/shared';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapGlyph from 'lucide-react-native/icons/map';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, useMemo, type ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button, type ButtonVariant } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorText } from '../../components/ErrorText';
import { GAZETTEER_GLYPHS } from '../../components/gazetteer-glyphs';
import { Inset } from '../../components/Inset';
import { Loading } from '../../components/Loading';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { helpNear, type NearbyHelp } from '../../gazetteer/help-near';
import { HELP_WORDS, mapsSearchLink, sourceLine } from '../../gazetteer/help-words';
import { useAction } from '../../hooks/use-action';
import { useAnswer } from '../../hooks/use-answer';
import { useApp } from '../../hooks/use-app';
import { HelpRow } from './HelpRow';

interface HelpListProps {
  kind: HelpKind;
  at: LatLon;
}

export function HelpList({ kind, at }: HelpListProps): ReactNode {
  const { gazetteer } = useApp();
  const { row, column } = cellOf(at, HELP_CELL_DEG);
  const question = useCallback(() => gazetteer.helpCell({ row, column }), [gazetteer, row, column]);
  const { value: cell, isLoading, error, retry } = useAnswer(question);
  const help = useMemo(() => cell && helpNear(cell, at, kind), [cell, at, kind]);
  const { one, many } = HELP_WORDS[kind];

  if (isLoading) return <Loading label={`Finding ${many}…`} />;
  if (error) {
    return (
      <EmptyState glyph={CloudOff} title={`Couldn't load ${many}`} body={error}>
        <Button label="Try again" onPress={retry} />
        <MapsButton what={one} at={at} variant="outline" />
      </EmptyState>
    );
  }
  if (!help) {
    return (
      <EmptyState
        glyph={GAZETTEER_GLYPHS[kind]}
        title="No data for this area"
        body={`There may be ${many} close by that Homeport doesn't know. Your maps app can look.`}
      >
        <MapsButton what={one} at={at} variant="filled" />
      </EmptyState>
    );
  }
  return <Found help={help} kind={kind} at={at} />;
}

function Found({ help, kind, at }: HelpListProps & { help: NearbyHelp }): ReactNode {
  const { emergencyRoom, places, sources } = help;
  const lacksRoom = kind === 'hospital' && !emergencyRoom;
  return (
    <>
      {kind === 'hospital' && <EmergencyRoom help={help} at={at} />}
      {emergencyRoom && places.length > 0 && <SectionLabel>Other hospitals</SectionLabel>}
      {places.map((place) => (
        <HelpRow key={[place.name, place.lat, place.lon].join()} place={place} />
      ))}
      <Inset>
        <Text variant="detail" tone="secondary">
          Distances are in a straight line. Places close, and some may be missing, so call ahead if
          you can.
        </Text>
        {!lacksRoom && <MapsButton what={HELP_WORDS[kind].one} at={at} variant="outline" />}
        <Text variant="detail" tone="secondary">
          Data: {sources.map(sourceLine).join('; ')}
        </Text>
      </Inset>
    </>
  );
}

function EmergencyRoom({ help, at }: { help: NearbyHelp; at: LatLon }): ReactNode {
  const { emergencyRoom, nearerUnknown } = help;
  if (!emergencyRoom) {
    const message = 'Homeport knows of no general emergency room here. Your maps app may.';
    return (
      <>
        <Banner glyph={TriangleAlert} message={message} />
        <Inset>
          <MapsButton what="Emergency room" at={at} variant="filled" />
        </Inset>
      </>
    );
  }
  const doubt = `${nearerUnknown?.name ?? 'A hospital below'} is closer, and may have an emergency room too.`;
  return (
    <>
      {nearerUnknown && <Banner glyph={TriangleAlert} message={doubt} />}
      <SectionLabel>Nearest known emergency room</SectionLabel>
      <HelpRow place={emergencyRoom} />
    </>
  );
}

function MapsButton(props: { what: string; at: LatLon; variant: ButtonVariant }): ReactNode {
  const { otherApps, platform } = useApp().ports;
  const open = useAction(() => otherApps.open(mapsSearchLink(platform, props.what, props.at)));
  return (
    <>
      <Button
        label="Search in maps app"
        glyph={MapGlyph}
        variant={props.variant}
        onPress={open.run}
      />
      <ErrorText message={open.error} />
    </>
  );
}
