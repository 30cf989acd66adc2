import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

const optionalIdSchema = z.string().nullable().catch(null);
const routeParamsSchema = z.object({
  vehicleId: optionalIdSchema,
  reminderId: optionalIdSchema,
  date: z.iso.date().nullable().catch(null),
});

/** A parameter that is absent or invalid is null, because a deep link can hold anything. */
export function useRouteParams(): z.output<typeof routeParamsSchema> {
  const { vehicleId, reminderId, date } = useLocalSearchParams();
  return routeParamsSchema.parse({ vehicleId, reminderId, date });
}
