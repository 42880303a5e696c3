const list = (text) => text.trim().split(/\s*\|\s*/);

export const GIVEN_NAMES = list(`
  Aaliyah | Abel | Ana María | Anders | Bea | Björn | Carlos | Chidi | Chloé | Dana | Dev | Elif | Émile | Farah | Finn |
  Grace | Gustavo | Hana | Hiro | Imani | Ivan | Jack | Jean-Luc | Jo | Kai | Keisha | Lena | Łukasz | Malik | Mei |
  Nadia | Noah | Olu | Omar | Priya | Quentin | Rosa | Ruth | Sam | Siobhán | Søren | Tariq | Tess | Uma | Victor |
  Wanda | Xavier | Yara | Yusuf | Zoë | Ольга | 美咲 | محمد | Dad ❤️`);

export const FAMILY_NAMES = list(`
  Abara | Adams | Álvarez | Andersen | Bailey | Banerjee | Brown | Castillo | Chen | Clarke | Çelik | Davis | de la Cruz |
  Dubois | Edwards | Eze | Fischer | Flores | García | Goldberg | Green | Haddad | Harris | Hoang | Ibrahim | Ito |
  Jackson | Jones | Kaur | Kim | Kowalski | Lee | Lindqvist | López | MacLeod | Martin | Miller | Müller | Nakamura |
  Nguyễn | Novak | O'Neil | Okafor | Ørsted | Park | Patel | Popescu | Quinn | Reyes | Robinson | Rossi | Santos |
  Schmidt | Shah | Smith | Smith-Jones | Strauß | Taylor | Thompson | Torres | Usman | van Dijk | Vargas | Walker |
  Williams | Wójcik | Xu | Yamada | Young | Zhang | Zimmer | Петрова | 山田`);

export const FIRMS = list(`
  Northgate Plumbing | Alder & Finch | Brightwell Dental | Café Olé | 24/7 Locksmiths | Harbour Freight Lines |
  Juniper Recruiting | Kestrel Roofing | Maple Street Clinic | Orbit Software | Redbrick Lettings | Tern Insurance`);

export const LABEL_NAMES = list("Lead | Client | Supplier | Personal");

export const THINGS = list(`
  quote | invoice | contract | boiler | floor plan | deposit | renewal | CV | site survey | delivery | warranty |
  price list | kitchen tap | offer letter | purchase order | demo | samples | permit`);

export const WHENS = list("tomorrow | on Friday | next week | tmrw 3pm | after lunch | by the 15th | Monday at 9");

export const SENTENCES = list(`
  Asked about the {thing}. | Send the {thing} {when}. | Wants 10% off the {thing}, I said I would check. |
  {name} from {firm} has to sign off first. | Agreed {amount} for the {thing}. | cb {when}. |
  Not happy with the {thing}, it came late again. | They will email the {thing} {when}. | Bad line, cut off twice. |
  Comparing us with {firm}. | Budget is about {amount} but could stretch. | Chase {name} for the {thing}. |
  Gate code is {amount}, park round the back. | Away until further notice, try {name} instead.`);

export const TASK_TITLES = list(`
  Send the {thing} | Chase the {thing} | Ask {name} about the {thing} | Book a visit to {firm} | Check the {thing}`);
