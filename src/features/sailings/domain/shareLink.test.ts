import { isSailingId, parseShareLink } from './shareLink';

const SAILING_ID = 'ocean-star-2027-02-14';

test.each([
  `https://tierline.example/s/${SAILING_ID}`,
  `https://tierline.example/s/${SAILING_ID}/?utm_source=chat#top`,
  `HTTPS://TIERLINE.EXAMPLE/s/${SAILING_ID.toUpperCase()}`,
  `tierline://s/${SAILING_ID}`,
  `tierline:///s/${SAILING_ID}`,
  `exp://192.168.1.20:8081/--/s/${SAILING_ID}`,
  `http://localhost:8081/s/${SAILING_ID}`,
])('reads the id of %s', (url) => {
  expect(parseShareLink(url)).toBe(SAILING_ID);
});

test.each([
  'https://tierline.example/',
  'https://tierline.example/offers/s/2701C',
  'https://tierline.example/?next=/s/ocean-star',
  'exp://192.168.1.20:8081',
  'tierline://',
])('ignores %s', (url) => {
  expect(parseShareLink(url)).toBeNull();
});

test.each(['', 'ocean%20star', '../program', 'a'.repeat(121)])(
  'rejects the malformed id "%s"',
  (text) => {
    expect(isSailingId(parseShareLink(`https://tierline.example/s/${text}`))).toBe(false);
  },
);
