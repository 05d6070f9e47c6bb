import { shareTable } from '../../src/services/housing/shareTable';

async function getSharedFile(format, fields) {
  const share = jest.fn();
  const table = {
    language: 'en',
    title: 'List',
    subtitle: '',
    columnTitles: ['Name'],
    sections: [],
    ...fields,
  };
  await shareTable({ shareCsv: share, sharePdf: share }, table, format);
  const [fileName, text] = share.mock.lastCall;
  return { fileName, text };
}

test('an Arabic CSV starts with a byte-order mark', async () => {
  const { text } = await getSharedFile('csv', { sections: [[['محمد علي']]] });
  expect(text).toBe('\uFEFFName\r\nمحمد علي');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('the CSV cell %s stays text', async (name) => {
  const { text } = await getSharedFile('csv', { sections: [[[name]]] });
  expect(text).toContain(`"'${name}"`);
});

test('markup in a title, subtitle or cell is escaped in the PDF source', async () => {
  const markup = '<img src="x">';
  const { text } = await getSharedFile('pdf', {
    title: markup,
    subtitle: markup,
    sections: [[[markup]]],
  });
  expect(text).not.toContain('<img');
  expect(text).toContain('&#60;img src=&#34;x&#34;&#62;');
});

test('an Arabic PDF is right-to-left and isolates each cell', async () => {
  const { text } = await getSharedFile('pdf', { language: 'ar', sections: [[['101-A']]] });
  expect(text).toContain('<html lang="ar" dir="rtl">');
  expect(text).toContain('<bdi>101-A</bdi>');
});

test.each([
  ['List · ../Solo 24/3.exe', 'List-Solo-24-3-exe'],
  ['\u200Fكشف التسكين · \u2066Solo\u2069', 'كشف-التسكين-Solo'],
  ['a'.repeat(200), 'a'.repeat(60)],
])('the title %j gives the file name %j', async (title, expectedFileName) => {
  expect((await getSharedFile('csv', { title })).fileName).toBe(expectedFileName);
});
