const WEEK = 7;

// Each is whether it applies, then the item in English and in Bokmål.
const toDo = ({ type, flies, abroad, nights, child, infant }) => [
  [abroad, 'Check that the passports are valid', 'Sjekk at passene er gyldige'],
  [true, 'Check the travel insurance', 'Sjekk reiseforsikringen'],
  [abroad, 'Read the travel and vaccine advice', 'Les reiseråd og vaksineråd'],
  [abroad, 'See what mobile data costs there', 'Sjekk hva mobildata koster der'],
  [true, 'Download the destination guide', 'Last ned reiseguiden'],
  [type === 'flight', 'Arrange somewhere to stay', 'Ordne overnatting'],
  [type === 'hotel', 'Plan the journey to the hotel', 'Planlegg reisen til hotellet'],
  [type === 'cruise', 'Find the quay and the boarding time', 'Sjekk hvor og når du går om bord'],
  [flies, 'Plan how to get to the airport', 'Planlegg turen til flyplassen'],
  [flies, 'Weigh and label the bags', 'Vei og merk bagasjen'],
  [infant && type !== 'flight', 'Ask for a cot', 'Be om barneseng'],
  [child, 'Download films and audiobooks', 'Last ned filmer og lydbøker'],
  [nights >= WEEK, 'Find someone for the post and plants', 'Be noen hente post og vanne blomster'],
  [true, 'Empty the fridge and the bins', 'Tøm kjøleskapet og ta ut søpla'],
];

function toPack({ type, flies, abroad, nights, climate, child, infant }) {
  const days = Math.min(nights, WEEK) + 1;
  return [
    [abroad, 'Passports', 'Pass'],
    [!abroad, 'Photo ID', 'Legitimasjon'],
    [true, 'Bank cards and insurance card', 'Bankkort og forsikringsbevis'],
    [true, 'Medicines', 'Medisiner'],
    [true, 'Phone chargers', 'Mobilladere'],
    [true, 'Toiletries', 'Toalettsaker'],
    [days > 1, `Clothes for ${days} days`, `Klær til ${days} dager`],
    [nights > WEEK, 'Travel detergent', 'Vaskemiddel på tube'],
    [true, 'Good walking shoes', 'Gode sko å gå i'],
    [climate === 'warm', 'Sunscreen', 'Solkrem'],
    [climate === 'warm', 'Swimwear', 'Badetøy'],
    [climate === 'warm', 'Sunglasses and sun hat', 'Solbriller og solhatt'],
    [climate === 'mild', 'Jumper and rain jacket', 'Genser og regnjakke'],
    [climate === 'cold', 'Woollen underwear', 'Ullundertøy'],
    [climate === 'cold', 'Warm coat, hat and mittens', 'Varm jakke, lue og votter'],
    [flies, 'Headphones for the flight', 'Hodetelefoner til flyturen'],
    [type === 'cruise', 'Something smart for dinner', 'Pent antrekk til middagen'],
    [type === 'cruise', 'Seasickness tablets', 'Reisesyketabletter'],
    [child, 'Cuddly toy and travel games', 'Kosedyr og reisespill'],
    [child && climate === 'warm', 'Armbands and UV suit', 'Armringer og UV-drakt'],
    [infant, 'Nappies and wet wipes', 'Bleier og våtservietter'],
    [infant, 'Baby food, bottle and dummy', 'Barnemat, tåteflaske og smokk'],
    [infant, 'Pushchair or baby carrier', 'Trille eller bæresele'],
  ];
}

/** The `{ list, text }` items that a trip with these traits starts with. */
export const defaultItems = (traits, language) =>
  Object.entries({ check: toDo(traits), pack: toPack(traits) }).flatMap(([list, items]) =>
    items
      .filter(([applies]) => applies)
      .map(([, en, nb]) => ({ list, text: { en, nb }[language] })),
  );
