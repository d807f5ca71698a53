import { createContext } from 'react';

export type FailedWrite = { error: Error; retry: () => void };

/** Records the failure of the write named `writeKey`, or clears it when `failure` is null. */
export type ReportWrite = (writeKey: string, failure: FailedWrite | null) => void;

export const ReportWriteContext = createContext<ReportWrite>(() => {});
