import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { codegenConfig } from '../package.json';
import { allMatches, androidFiles, filesIn, iosFiles, reactNative, read } from './project';

interface OwnModule {
  name: string;
  /** The app fails at launch on a platform that lacks it. */
  isRequired: boolean;
  /** The source of each side, empty where there is none. */
  kotlin: string;
  objectiveC: string;
}

/** It compares the names of methods, not their types, which only a compiler can do. */
export function codegenProblems(): string[] {
  const generated = mkdtempSync(path.join(tmpdir(), 'homeport-codegen-'));
  try {
    reactNative('codegen', '--platform', 'all', '--outputPath', generated);
    return filesIn(codegenConfig.jsSrcsDir, /^Native\w+\.ts$/)
      .map(ownModule)
      .flatMap((own) => [
        ...(own.kotlin || own.objectiveC ? [] : [`${own.name} has no native side`]),
        ...(own.kotlin || own.isRequired ? androidProblems(own, generated) : []),
        ...(own.objectiveC || own.isRequired ? iosProblems(own, generated) : []),
      ]);
  } finally {
    rmSync(generated, { recursive: true });
  }
}

function ownModule(specFile: string): OwnModule {
  const name = path.basename(specFile, '.ts').replace('Native', '');
  return {
    name,
    isRequired: read(specFile).includes('getEnforcing'),
    kotlin: readAll(androidFiles(new RegExp(`\\b${name}Module\\.kt$`))),
    objectiveC: readAll(iosFiles(new RegExp(`\\b${name}Module\\.mm$`))),
  };
}

function androidProblems({ name, kotlin }: OwnModule, generated: string): string[] {
  const spec = readAll(filesIn(generated, new RegExp(`\\bNative${name}Spec\\.java$`)));
  if (!spec) return [`${name} has no generated spec on Android`];
  const problems = allMatches(spec, /public abstract [^(\n]* (\w+)\(/g)
    .filter((method) => !kotlin.includes(`override fun ${method}(`))
    .map((method) => `${name}Module.kt lacks ${method}`);
  if (!readAll(androidFiles(/HomeportPackage\.kt$/)).includes(`"${name}" to ::${name}Module`)) {
    problems.push(`${name} is not in HomeportPackage.kt`);
  }
  return problems;
}

function iosProblems({ name, objectiveC }: OwnModule, generated: string): string[] {
  const header = readAll(filesIn(generated, new RegExp(`${codegenConfig.name}\\.h$`)));
  const [spec] = allMatches(header, new RegExp(`@protocol Native${name}Spec (.*?)@end`, 'gs'));
  if (!spec) return [`${name} has no generated spec on iOS`];
  const problems = selectorsIn(spec)
    .filter((selector) => !selectorsIn(objectiveC).includes(selector))
    .map((selector) => `${name}Module.mm lacks ${selector}`);
  const providers: Record<string, string> = codegenConfig.ios.modulesProvider;
  if (providers[name] !== `${name}Module`) problems.push(`${name} is not in modulesProvider`);
  return problems;
}

function selectorsIn(source: string): string[] {
  return allMatches(source, /^- \([^)]*\)([^;{]*)/gm).map(
    (method) => allMatches(method, /(\w+:)\s*\(/g).join('') || method.trim(),
  );
}

function readAll(files: string[]): string {
  return files.map(read).join('');
}
