import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** A CLHeading. A negative accuracy means that the heading is not valid. */
type HeadingReading = { magneticDeg: number; accuracyDeg: number };

export interface Spec extends TurboModule {
  start(): void;
  stop(): void;
  readonly onHeading: CodegenTypes.EventEmitter<HeadingReading>;
}

/** Only iOS has it. */
export default TurboModuleRegistry.get<Spec>('Heading');
