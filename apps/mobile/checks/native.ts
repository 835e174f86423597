import { autolinkingProblems } from './autolinking';
import { codegenProblems } from './codegen';
import { androidFiles, iosFiles, report } from './project';
import { syntaxProblems } from './syntax';

async function checkNativeCode(): Promise<void> {
  report('every library with native code is autolinked', autolinkingProblems());
  report('our own modules implement their generated specs', codegenProblems());
  report('Swift syntax', await syntaxProblems('swift', iosFiles(/\.swift$/)));
  report('Kotlin syntax', await syntaxProblems('kotlin', androidFiles(/\.kt$/)));
}

void checkNativeCode();
