import {expect, test} from './support/fixtures';

test('10 g of 22K is 589.43, and 667.82 with making charge and tax', async ({
  app,
  page,
}) => {
  const result = page.getByTestId('calculator-result');
  await app.launch({entitlement: 'premium'});
  await app.openTab('Calculator');

  await app.fillField('Weight', '10');
  await app.chooseRadio('22K');
  await expect(result).toHaveText('$589.43');

  await app.pressButton('Adjust, Off');
  await app.chooseRadio('Selling');
  await app.fillField('Making charge', '10');
  await app.fillField('Tax', '3');
  await expect(result).toHaveText('$667.82');
});

test('Add to portfolio prefills the Holding editor', async ({app}) => {
  await app.launch({entitlement: 'premium'});
  await app.openTab('Calculator');
  await app.fillField('Weight', '10');
  await app.chooseRadio('22K');

  await app.pressButton('Add to portfolio');

  await expect(app.getControl('textbox', 'Quantity')).toHaveValue('10');
  await expect(app.getControl('button', 'Unit, Grams')).toBeVisible();
  await expect(app.getControl('button', /^Karat, 22K/)).toBeVisible();
  await expect(app.getControl('textbox', 'Total price')).toHaveValue('589.43');
});

test.describe('a jeweler in India', () => {
  const PARAMETERS = {entitlement: 'premium', locale: 'en-IN', currency: 'INR'};

  test.use({timezoneId: 'Asia/Kolkata'});

  // Gold is ₹1,87,000 a troy ounce, and a tola is 0.375 troy ounces.
  test('quotes a necklace, fits a budget and buys old gold, in tola', async ({
    app,
    page,
  }) => {
    const result = page.getByTestId('calculator-result');
    await app.launch(PARAMETERS);
    await app.openTab('Calculator');

    await test.step('reads the rate of 22K per tola', async () => {
      await app.selectOption('Unit', 'Tolas');
      await app.chooseRadio('22K, fineness .916, ₹64,281.25');
      await expect(page.getByText('₹70,125.00 / tola')).toBeVisible();
    });

    await test.step('quotes 2.5 tola with premium, making and GST', async () => {
      await app.fillField('Weight', '2.5');
      await app.pressButton('Adjust, Off');
      await app.chooseRadio('Selling');
      await app.fillField('Local premium', '6');
      await app.fillField('Making charge', '12');
      await app.fillField('Tax', '3');
      await expect(page.getByLabel('Melt value, ₹1,60,703.13')).toBeVisible();
      await expect(page.getByLabel('Tax 3%, +₹5,723.60')).toBeVisible();
      await expect(result).toHaveText('₹1,96,510.35');
    });

    await test.step('finds the weight that one lakh buys', async () => {
      await app.chooseRadio('Value to weight');
      await expect(result).toHaveText('2.5 tola');
      await app.fillField('Value', '1,00,000');
      await expect(result).toHaveText('1.2722 tola');
    });

    await test.step('keeps the terms for the next launch', async () => {
      await app.launch(PARAMETERS);
      await app.openTab('Calculator');
      await app.fillField('Weight', '2.5');
      await expect(result).toHaveText('₹1,96,510.35');
    });

    await test.step('buys 4 tola of 18K at 90% of melt', async () => {
      await app.fillField('Weight', '4');
      await app.chooseRadio('18K');
      await app.pressButton('Adjust, Selling');
      await app.chooseRadio('Scrap');
      await app.fillField('Payout', '90');
      await expect(result).toHaveText('₹1,89,337.50');
    });

    await test.step('adds the old gold to the portfolio', async () => {
      await app.pressButton('Add to portfolio');
      await app.pressButton('Save');
      await app.openTab('Portfolio');
      await expect(app.getControl('button', /4 tola · 18K/)).toContainText(
        '₹2,10,375.00',
      );
    });
  });
});
