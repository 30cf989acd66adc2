/** Caches `create` by its options, because constructing an Intl formatter is slow on Hermes. */
export function memoizeByOptions<Options, Instance>(
  create: (options: Options) => Instance,
): (options: Options) => Instance {
  const instances = new Map<string, Instance>();
  return (options) => {
    const key = JSON.stringify(options);
    const instance = instances.get(key) ?? create(options);
    instances.set(key, instance);
    return instance;
  };
}
