const DOCUMENT_LABELS = new Map([
  ['passport', 'Passport'],
  ['photo', 'Passport-size photo'],
  ['cdc', 'CDC (Continuous Discharge Certificate)'],
  ['sid', "SID (Seafarer's Identity Document)"],
  ['coc', 'Certificate of competency'],
  ['indos_certificate', 'INDoS certificate'],
  ['medical_certificate', 'Medical certificate'],
  ['sea_service_letter', 'Sea service letter'],
  ['class_10_certificate', 'Class 10 certificate'],
  ['class_12_certificate', 'Class 12 certificate'],
  ['pre_sea_certificate', 'Pre-sea training certificate'],
]);

/** A type is one of the standard ones above, `<course code>_certificate`, or the office's own. */
export function getDocumentLabel(type: string): string {
  const standardLabel = DOCUMENT_LABELS.get(type);
  if (standardLabel) {
    return standardLabel;
  }
  const courseCode = /^([^_]+)_certificate$/.exec(type)?.[1];
  if (courseCode) {
    return `${courseCode.toUpperCase()} certificate`;
  }
  return type.charAt(0).toUpperCase() + type.slice(1).replaceAll('_', ' ');
}

export const STANDARD_DOCUMENT_TYPES = [...DOCUMENT_LABELS].map(([type, label]) => ({
  type,
  label,
}));

function toSnakeCase(text: string): string {
  return (
    text
      .toLowerCase()
      .match(/[a-z\d-]+/g)
      ?.join('_') ?? ''
  );
}

/** Accepts a type or its label, in any letter case. Any other name becomes a type of its own. */
export function toDocumentType(name: string): string {
  const type = toSnakeCase(name);
  return STANDARD_DOCUMENT_TYPES.find(({ label }) => toSnakeCase(label) === type)?.type ?? type;
}
