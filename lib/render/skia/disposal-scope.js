/** Collects Skia objects to dispose together. Skia retains whatever a picture or shader uses. */
export class DisposalScope {
  constructor() {
    this.objects = [];
  }

  add(object) {
    this.objects.push(object);
    return object;
  }

  transferTo(scope) {
    scope.objects.push(...this.objects.splice(0));
  }

  dispose() {
    this.objects.splice(0).forEach((object) => object?.dispose());
  }
}

/** Calls `callback(scope)`, then disposes the scope. */
export function runInScope(callback) {
  const scope = new DisposalScope();
  try {
    return callback(scope);
  } finally {
    scope.dispose();
  }
}
