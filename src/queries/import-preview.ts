import { useEffect, useRef, useState } from 'react';
import type { Database } from '../db/database';
import { type ImportPlan, readImportPlan } from '../db/import';
import {
  type ColumnMapping,
  detectMapping,
  IMPORT_LIMITS,
  type ImportOptions,
  type ImportTable,
  type ParsedImport,
  parseRows,
  readTable,
  type RowsFailure,
  type TableFailure,
} from '../lib/csv-import';
import {
  type ProgressListener,
  runTaskInSlices,
  scaleProgress,
} from '../lib/sliced-task';
import type { PickedFile } from '../services/files';
import { useDatabase } from '../stores/database-context';
import { useLocale } from '../stores/device-store';
import { useServices } from '../stores/services-context';
import { useSettings } from '../stores/settings-store';

export type PreviewOptions = ImportOptions & {
  mapping: ColumnMapping;
  /** The code page that the user confirmed or chose. */
  encoding?: string;
};

export type ImportPreview = {
  status: 'ready';
  fileName: string;
  bytes: Uint8Array;
  table: ImportTable;
  options: PreviewOptions;
  result: (ParsedImport & { plan: ImportPlan }) | RowsFailure;
};

export type ImportRefusal = TableFailure | { ok: false; reason: 'unreadable' };

type PreviewState =
  | { status: 'idle' }
  | { status: 'reading'; fileName: string }
  | { status: 'refused'; refusal: ImportRefusal }
  | ImportPreview;

type Job = {
  database: Database;
  onProgress: ProgressListener;
  signal: AbortSignal;
};

export type ImportPreviewController = {
  state: PreviewState;
  /** Null unless the file is being read. */
  progress: number | null;
  pickFile(): Promise<void>;
  changeOptions(
    preview: ImportPreview,
    changes: Partial<PreviewOptions>,
  ): Promise<void>;
  reset(): void;
};

const UNREADABLE: PreviewState = {
  status: 'refused',
  refusal: { ok: false, reason: 'unreadable' },
};
// Where parsing and planning start on the progress bar.
const PARSE_START = 0.2;
const PLAN_START = 0.8;

async function buildPreview(
  { database, onProgress, signal }: Job,
  input: Pick<ImportPreview, 'fileName' | 'bytes'> & { table?: ImportTable },
  options: Omit<PreviewOptions, 'mapping'> & { mapping?: ColumnMapping },
): Promise<PreviewState> {
  const tableResult = input.table
    ? { ok: true as const, table: input.table }
    : await runTaskInSlices(
        scaleProgress(readTable(input.bytes, options.encoding), 0, PARSE_START),
        onProgress,
        signal,
      );
  if (!tableResult.ok) return { status: 'refused', refusal: tableResult };

  const { table } = tableResult;
  const fullOptions = {
    ...options,
    mapping: options.mapping ?? detectMapping(table),
  };
  const parsed = await runTaskInSlices(
    scaleProgress(parseRows(table, fullOptions), PARSE_START, PLAN_START),
    onProgress,
    signal,
  );
  const result = parsed.ok
    ? {
        ...parsed,
        plan: await readImportPlan(database, parsed, (progress) =>
          onProgress(PLAN_START + progress * (1 - PLAN_START)),
        ),
      }
    : parsed;
  return { ...input, status: 'ready', table, options: fullOptions, result };
}

/** Picks a file and works out what importing it would add. It writes nothing. */
export function useImportPreview(): ImportPreviewController {
  const database = useDatabase();
  const { files } = useServices();
  const { decimalSeparator } = useLocale();
  const currency = useSettings((settings) => settings.currency);
  const [state, setState] = useState<PreviewState>({ status: 'idle' });
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  const isPickingRef = useRef(false);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** A later job aborts an earlier one, whose result is dropped. */
  async function runJob(
    task: (job: Job) => Promise<PreviewState>,
  ): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (value: number): void => {
      // Whole percentages, so that most slices cause no render.
      if (!signal.aborted) setProgress(Math.floor(value * 100) / 100);
    };
    setProgress(0);
    const nextState = await task({ database, onProgress, signal }).catch(
      () => UNREADABLE,
    );
    if (signal.aborted) return;
    setState(nextState);
    setProgress(null);
  }

  function readFile(file: PickedFile): Promise<void> {
    return runJob(async (job) => {
      if (file.byteCount > IMPORT_LIMITS.byteCount) {
        return {
          status: 'refused',
          refusal: { ok: false, reason: 'fileTooLarge' },
        };
      }
      setState({ status: 'reading', fileName: file.name });
      const input = { fileName: file.name, bytes: await file.readBytes() };
      return buildPreview(job, input, { currency, decimalSeparator });
    });
  }

  return {
    state,
    progress,
    async pickFile() {
      // The system picker rejects a second request while it is opening.
      if (isPickingRef.current) return;
      isPickingRef.current = true;
      const file = await files.pickFile().catch(() => setState(UNREADABLE));
      isPickingRef.current = false;
      if (file) await readFile(file);
    },
    changeOptions(preview, changes) {
      const options = { ...preview.options, ...changes };
      setState({ ...preview, options });
      const table = changes.encoding ? undefined : preview.table;
      return runJob((job) => buildPreview(job, { ...preview, table }, options));
    },
    reset() {
      controllerRef.current?.abort();
      setState({ status: 'idle' });
      setProgress(null);
    },
  };
}
