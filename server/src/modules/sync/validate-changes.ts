import {
  changeSchema,
  RECORD_SCHEMAS,
  RECORD_TYPES,
  type Change,
  type Rejection,
  type SyncRequest,
} from '@tankwatt/contract';
import type { ZodError } from 'zod';

type PushedChange = SyncRequest['changes'][number];

function createRejection({ type, record: { id } }: PushedChange, error: ZodError): Rejection {
  if (!Object.hasOwn(RECORD_SCHEMAS, type)) {
    const message = `type must be one of ${RECORD_TYPES.join(', ')}`;
    return { type, id, code: 'unknownRecordType', message };
  }
  const message = error.issues
    .map((issue) => `${issue.path.join('.')}: ${issue.message}`)
    .join('; ');
  return { type, id, code: 'invalidRecord', message };
}

export function validateChanges(pushedChanges: readonly PushedChange[]): {
  validChanges: Change[];
  rejections: Rejection[];
} {
  const validChanges: Change[] = [];
  const rejections: Rejection[] = [];
  for (const pushedChange of pushedChanges) {
    const result = changeSchema.safeParse(pushedChange);
    if (result.success) validChanges.push(result.data);
    else rejections.push(createRejection(pushedChange, result.error));
  }
  return { validChanges, rejections };
}
