const NAMES = [
  ["Mara", "Quill"],
  ["Devon", "Achebe"],
  ["Ingrid", "Bjørnstad"],
  ["Tomás", "Cardeño"],
  ["Priya", "Desikan"],
  ["Walt", "Fennimore"],
  ["Noor", "Haddadi"],
  ["Kenji", "Iwasaka"],
  ["Lena", "Kowalczyk"],
  ["Owen", "Marsh"],
  ["Adaeze", "Okonjo"],
  ["Rafi", "Sandoval"],
  ["Greta", "Vandermolen"],
  ["Yusuf", "Zengin"],
] as const;

/** 555-0100 to 555-0199 are set aside for fiction. */
const fictionalNumber = (index: number) => `+1 202 555 01${43 + index}`;

/** Invented people for the panel's "Add sample contacts". */
export const SAMPLE_CONTACTS = NAMES.map(([givenName, familyName], index) => ({
  givenName,
  familyName,
  phones: [fictionalNumber(index)],
  starred: index % 5 === 0,
}));

export const SAMPLE_CALLERS = { contact: fictionalNumber(0), stranger: "+1 312 555 0187" };
