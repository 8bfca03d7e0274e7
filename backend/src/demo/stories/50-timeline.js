const DAY = 86_400_000;
const EVERYONE = { allOrg: true };
const FRUIT = ['#E5484D', '#F5A524', '#8BC34A', '#FFD43B', '#B0356F', '#FF7A45'];

/** Six crates of fruit, seen from above. */
async function displayPicture() {
  const { default: sharp } = await import('sharp');
  const fruit = (color, n) =>
    `<circle cx="${52 + (n % 4) * 82}" cy="${54 + Math.floor(n / 4) * 80}" r="37" fill="${color}"/>
     <circle cx="${40 + (n % 4) * 82}" cy="${42 + Math.floor(n / 4) * 80}" r="9" fill="#FFFFFF" opacity="0.35"/>`;
  const crates = FRUIT.map(
    (color, n) => `<g transform="translate(${45 + (n % 3) * 380} ${35 + Math.floor(n / 3) * 380})">
      <rect width="350" height="350" rx="14" fill="#4A3020" stroke="#C49A6C" stroke-width="14"/>
      ${Array.from({ length: 16 }, (_, place) => fruit(color, place)).join('')}</g>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">
    <rect width="1200" height="800" fill="#22303C"/>${crates.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

async function share(author, input, { likes = [], comments = [], votes = [] } = {}) {
  const { id, poll } = await author.post('/posts', input);
  for (const person of likes) await person.put(`/posts/${id}/like`);
  for (const [person, text] of comments) await person.post(`/posts/${id}/comments`, { text });
  for (const [choice, voters] of votes.entries()) {
    for (const voter of voters)
      await voter.put(`/posts/${id}/vote`, { optionIds: [poll.options[choice].id] });
  }
}

const pollOf = (...options) => ({
  options: options.map((text) => ({ text })),
  closesAt: new Date(Date.now() + 6 * DAY),
});

async function retailTimeline({ people, groups }) {
  const { admin, manager, storeManager, member, layla, emre, jonas, lena, tim, zofia, ines, partner } =
    people;
  await share(
    admin,
    {
      text: 'Welcome to our timeline. Share what works in your store, and ask when something does not.',
      audience: EVERYONE,
    },
    { likes: [manager, member, lena, zofia, ines] },
  );
  await share(
    partner,
    {
      text: 'The dairy chiller in Bremen is back at 4 °C. We replaced the door seal.',
      audience: { groupIds: [groups.refrigeration.id] },
    },
    { likes: [manager], comments: [[manager, 'Thank you for coming out so quickly.']] },
  );
  await share(
    emre,
    {
      text: 'Can anyone swap my Saturday late shift? I can take any morning next week.',
      audience: { groupIds: [groups.hamburg.id] },
    },
    {
      comments: [
        [jonas, 'I can, if you take my Tuesday.'],
        [storeManager, 'Fine by me. I will update the rota.'],
      ],
    },
  );
  await share(
    manager,
    {
      text: 'Where shall we hold the summer party?',
      audience: EVERYONE,
      poll: pollOf('By the lake', 'On a rooftop', 'At the bowling alley'),
    },
    { votes: [[layla, emre, lena, zofia, storeManager], [jonas, ines, admin], [tim]], likes: [emre, tim] },
  );
  await share(
    lena,
    {
      text: 'We moved the fruit to the entrance and sorted it by colour. It sold out by four.',
      media: [await lena.upload('fruit-display.jpg', await displayPicture())],
      audience: EVERYONE,
    },
    {
      likes: [manager, storeManager, layla, jonas, tim, zofia, ines],
      comments: [
        [zofia, 'Wygląda świetnie! Spróbujemy w Warszawie.'],
        [layla, 'فكرة رائعة!'],
        [manager, 'This goes into next month’s display guide.'],
      ],
    },
  );
}

export default async function timeline({ retail, hospital }) {
  await retailTimeline(retail);
  const { manager, member, grace } = hospital.people;
  await share(
    manager,
    { text: 'Thirty days without a fall on Ward 3. Thank you, everyone.', audience: EVERYONE },
    { likes: [member, grace], comments: [[grace, 'Well done from all of us in theatres.']] },
  );
}
