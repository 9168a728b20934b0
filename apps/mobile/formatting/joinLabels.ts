/** Joins the labels that are present: "Diesel · North". */
export function joinLabels(
  ...labels: (string | false | null | undefined)[]
): string {
  return labels.filter(Boolean).join(' · ');
}
