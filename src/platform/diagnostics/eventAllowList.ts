import type { ErrorEvent, Event, Exception, StackFrame, TransactionEvent } from '@sentry/react-native';

// Each function copies named fields into a new object, so a field that a later SDK adds is dropped by default.

const ERROR_TYPE_PATTERN = /^[A-Za-z]*(Error|Exception)$/;
const BUNDLE_NAME_PATTERN = /(index\.android\.bundle|main\.jsbundle)$/;

export function buildErrorEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...pickCommonFields(event),
    type: undefined,
    level: event.level,
    contexts: pickDeviceContexts(event),
    exception: { values: event.exception?.values?.map(buildException) },
  };
}

export function buildTimingEvent(event: TransactionEvent): TransactionEvent {
  const trace = event.contexts?.trace;
  return {
    ...pickCommonFields(event),
    type: 'transaction',
    transaction: event.transaction,
    start_timestamp: event.start_timestamp,
    contexts: { ...pickDeviceContexts(event), trace: trace && { trace_id: trace.trace_id, span_id: trace.span_id } },
  };
}

function pickCommonFields({ event_id, timestamp, environment, release, tags }: Event): Event {
  return { event_id, timestamp, platform: 'javascript', environment, release, tags: { screen: tags?.screen } };
}

function pickDeviceContexts({ contexts }: Event): Event['contexts'] {
  return { os: { name: contexts?.os?.name, version: contexts?.os?.version } };
}

function buildException({ type = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace && { frames: stacktrace.frames?.map(buildFrame).filter((frame) => frame !== null) },
  };
}

/** `error.stack` starts with the message, whose lines Sentry can parse as frames. Only bundle positions are kept. */
function buildFrame({ filename, function: functionName, lineno, colno }: StackFrame): StackFrame | null {
  const bundleName = filename?.match(BUNDLE_NAME_PATTERN)?.[0];
  if (bundleName === undefined || colno === undefined) return null;
  // A Hermes bytecode offset starts at 0, and a Sentry column at 1.
  return { filename: `app:///${bundleName}`, function: functionName, lineno, colno: colno + 1, in_app: true };
}
