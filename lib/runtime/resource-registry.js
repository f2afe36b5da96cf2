/** Holds one lazily created resource per factory function, for the lifetime of `owner`. */
export function createResourceRegistry(owner) {
  const resources = new Map();
  return {
    getResource(createResource) {
      if (!resources.has(createResource)) {
        resources.set(createResource, createResource(owner));
      }
      return resources.get(createResource);
    },
    dispose() {
      resources.forEach((resource) => resource.dispose?.());
      resources.clear();
    },
  };
}
