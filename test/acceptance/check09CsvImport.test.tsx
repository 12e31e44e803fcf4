import {openImport} from '../features/import/openImport';
import {textFile} from '../features/import/orderFiles';
import {expectText, tap} from '../support/app';

it('adds three rows of a CSV and reports the one whose PIN is 12', async () => {
  const app = await openImport(
    textFile(
      'name,line,city,state,pin,phone',
      'Ravi Kumar,"Flat 2, MG Road",Pune,Maharashtra,411001,9876543210',
      'Bina Shah,4 Station Road,Jaipur,Rajasthan,302003,8130276541',
      'Dev Nair,7 Temple Street,Chennai,Tamil Nadu,12,9444187302',
      'Esha Sen,EC-40 Salt Lake,Kolkata,West Bengal,700091,7003915284',
    ),
  );
  await tap('Import 4 orders');

  await expectText('3 labels added');
  await expectText('Row 4 · Dev Nair');
  await expectText('“12” is not a PIN code');

  await tap('Done');
  await expectText('Ravi Kumar');
  await expectText('Bina Shah');
  await expectText('Esha Sen');
  expect(await app.queued()).toHaveLength(3);
});
