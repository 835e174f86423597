import { launch } from './src/native/launch';
import { createNativePorts } from './src/native/ports';
import { createNativeViews } from './src/native/views';

launch(createNativePorts, createNativeViews());
