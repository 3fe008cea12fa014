/**
 * Returns a `configure` script for `openApp` that keeps `treatments.slice(startIndex, endIndex)`
 * of the scenario's visits, which are stored oldest first.
 */
export function keepVisits(startIndex, endIndex) {
  function sliceVisits({ storage }, range) {
    for (const [key, json] of storage.values) {
      const log = JSON.parse(json);
      if (!log.treatments) continue;
      const treatments = log.treatments.slice(...range);
      const isKept = (row) => treatments.some(({ id }) => id === row.treatmentId);
      const zoneTreatments = log.zoneTreatments.filter(isKept);
      storage.values.set(key, JSON.stringify({ ...log, treatments, zoneTreatments, photos: [] }));
    }
  }
  return `(services) => (${sliceVisits})(services, [${startIndex}, ${endIndex}])`;
}
