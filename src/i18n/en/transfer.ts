export const transfer = {
  holdingCount_one: '{{count, number}}\u00a0holding',
  holdingCount_other: '{{count, number}}\u00a0holdings',
  saleCount_one: '{{count, number}}\u00a0sale',
  saleCount_other: '{{count, number}}\u00a0sales',
  records: '{{holdings}} and {{sales}}',
  notLoaded:
    'The holdings on this phone could not be opened. See the Portfolio tab.',
  section: {
    title: 'Your data',
    export: 'Export',
    import: 'Import',
    deleteAll: 'Delete all data',
    backupNote:
      'Your holdings stay on this phone and are left out of iCloud and Google backups. Export is your backup: keep a copy somewhere safe.',
  },
  export: {
    title: 'Export',
    backup: 'Backup',
    backupDetail: '{{records}}, to restore later or move to a new phone',
    holdings: 'Holdings',
    sales: 'Sales',
    spreadsheetDetail: '{{records}}, for a spreadsheet',
    noSales: 'No sales yet',
    privacy: 'Anyone who has the file can read it, so choose where it goes.',
    emptyTitle: 'Nothing to export yet',
    emptyMessage: 'Add a purchase or import a file first.',
    failed: 'The file could not be exported. Free some space and try again.',
  },
  deleteAll: {
    title: 'Delete all data?',
    message:
      'This removes every holding, sale, price alert and export file from Troyline, and cannot be undone. Premium and your settings stay.',
    confirm: 'Delete everything',
    done: 'All data deleted',
    failed: 'Some data could not be deleted. Try again.',
  },
  import: {
    title: 'Import',
    chooseFile: 'Choose a file',
    chooseAnother: 'Choose another file',
    introTitle: 'Bring your gold in',
    introMessage: 'Nothing changes until you confirm.',
    backupTitle: 'Troyline backup',
    backupDetail: 'Restores your holdings and sales exactly as they were',
    spreadsheetTitle: 'Spreadsheet (CSV)',
    spreadsheetDetail: 'Adds each row to your portfolio as a purchase',
    exampleTitle: 'A spreadsheet like this',
    exampleNote:
      'Columns can be in any order. Total price, Currency, Gift and Note columns are read too.',
    example: {
      date: ['Date', '2024-03-15', '2025-10-02'],
      quantity: ['Qty', '2', '12.5'],
      unit: ['Unit', 'oz', 'g'],
      karat: ['Karat', '24K', '22K'],
      price: ['Unit price', '$2,160', '$114'],
    },
    saveFailed:
      'The import could not be saved, so nothing has changed. Free some space and try again.',
  },
  backup: {
    exportedAt: 'Backup from {{date}}',
    contents: 'In this backup',
    holdings: 'Holdings',
    sales: 'Sales',
    purchases: 'Purchases',
    fineGold: 'Fine gold held',
    replaces:
      'This replaces the {{records}} on this phone. You can undo it on the next screen.',
    replacesUnreadable:
      'This takes the place of the holdings on this phone that could not be opened.',
    restore: 'Restore backup',
    replace: 'Replace with this backup',
  },
  spreadsheet: {
    rowCount_one: 'Spreadsheet with {{count, number}} row',
    rowCount_other: 'Spreadsheet with {{count, number}} rows',
    toAdd: 'To be added',
    add: 'Add {{holdings}}',
    answerFirst: 'Answer to continue',
    nothingNew: 'There is nothing new to add from this file.',
    duplicates_one: 'Add {{count, number}} duplicate too',
    duplicates_other: 'Add {{count, number}} duplicates too',
    duplicatesHint_one: 'This purchase is already in your portfolio.',
    duplicatesHint_other: 'These purchases are already in your portfolio.',
    sold_one: '{{count, number}} fully sold holding is left out.',
    sold_other: '{{count, number}} fully sold holdings are left out.',
    partlySold_one:
      '{{count, number}} partly sold holding is added with only what remains.',
    partlySold_other:
      '{{count, number}} partly sold holdings are added with only what remains.',
    salesNeedBackup: 'Only a backup brings sales back.',
    skippedRows_one: 'Row {{rows}} is skipped as a total or a caption.',
    skippedRows_other: 'Rows {{rows}} are skipped as totals or captions.',
    ignoredColumns: 'Columns not imported: {{columns}}',
  },
  sample: {
    gift: 'Gift',
    perUnit: 'per {{unit}}',
    more: 'and {{count, number}} more',
  },
  questions: {
    title: 'Help us read this file',
    placeholder: 'Choose',
    decimalSeparator: 'Which number is “{{text}}”?',
    dateOrder: 'Which date is “{{text}}”?',
    priceBasis: 'What is “{{text}}” the price of?',
    priceSource: 'The total does not match the unit price. Which is right?',
    currency: 'Which currency is “{{text}}” in?',
    karat: 'The file has no karat. Which is it?',
    hint: 'From row {{row}}. Applies to every row like it.',
    about: 'About {{number}}',
    orders: {
      dayFirst: 'Day first',
      monthFirst: 'Month first',
      yearFirst: 'Year first',
    },
    priceBasisOptions: {perUnit: 'One unit', total: 'The whole purchase'},
    priceSourceOptions: {perUnit: 'The unit price', total: 'The total'},
  },
  problems: {
    summary_one:
      '{{count}} problem to fix in the file. Nothing has been imported.',
    summary_other:
      '{{count}} problems to fix in the file. Nothing has been imported.',
    truncated:
      'Here are the first {{count}} problems to fix in the file. Nothing has been imported.',
    row: 'Row {{row}}',
    cell: 'Row {{row}} · {{header}}',
    value: '“{{text}}”',
  },
  cellErrors: {
    number: {
      invalid: 'Use a positive number, like 12.5.',
      ambiguous:
        'This can be read two ways, because the file has both decimal points and decimal commas. Use one kind throughout.',
      notPositive: 'Must be more than 0.',
      tooLarge: 'This number is too large.',
    },
    date: {
      invalid: 'Not a date. Write it like 2024-03-15.',
      future: 'The date cannot be in the future.',
      tooEarly: 'The date cannot be before 1970.',
      serialNumber:
        'This date was saved as a number. Format the column as dates and save again.',
      mixedOrders:
        'This can be read two ways, because the file has both day-first and month-first dates. Write it like 2024-03-15.',
    },
    empty: 'This cell needs a value.',
    extraCells:
      'This row has more cells than the header. Put quotes around a value that has a comma or semicolon in it.',
    unknownUnit:
      'Not a unit we know. Use one like oz, g, tola, 1 oz bar or Krugerrand.',
    noUnit:
      'Add a Unit column, or write the row’s total weight here, like 10 g.',
    unitMismatch: 'This is for a different unit than the rest of the row.',
    coinSize:
      'This coin counts as 1 oz. For another size, give the row’s total weight as its quantity, like 0.4 oz.',
    unknownKarat: 'Use a whole karat from 9 to 24, or its hallmark, like 916.',
    fixedKarat:
      'This coin or bar comes in another karat. Leave the cell empty, or enter it by weight.',
    unknownCurrency: 'Use USD, EUR, GBP, CAD, AUD, CHF, INR, JPY, CNY or HKD.',
    currencyMismatch:
      'This does not match the currency given for the row. Write one currency code, like USD.',
    unknownFlag: 'Write yes or no.',
    noteTooLong: 'A note can have up to {{noteLimit}} characters.',
    remainingTooLarge: 'Cannot be more than the quantity bought.',
    otherMetal:
      'Troyline tracks gold only. Remove this row or, if it is gold, write “gold” in this cell.',
    sale: 'Only gold that you still hold can be imported. Remove sales, and the gold that they sold.',
  },
  fileErrors: {
    unreadable:
      'This file could not be read. Check that it is on this phone and saved as “CSV UTF-8”, or is a Troyline backup.',
    tooLarge: 'This file is over the limit of {{limit}} MB.',
    notUtf8:
      'This file is not UTF-8 text. In your spreadsheet, save it as “CSV UTF-8” and choose that file.',
    noRows: 'This file has column names, but no purchases under them.',
    noHeader:
      'No column names were found. Choose a Troyline backup, or a CSV file with a row like Date, Quantity, Unit, Karat, Unit price.',
    salesFile:
      'This is a list of sales. Only a backup brings sales back; a spreadsheet can add purchases.',
    missingQuantity: 'This file needs a column named Quantity or Weight.',
    missingPrice: 'This file needs a column named Unit price or Total price.',
    missingDate: 'This file needs a column named Date.',
    duplicateColumn:
      'The columns “{{first}}” and “{{second}}” could mean the same thing. Rename or remove one.',
    twoQuantities:
      'The columns “{{first}}” and “{{second}}” both give a quantity. Keep one, with each row’s total weight (pieces × weight), and use a Total price column.',
    unclosedQuote:
      'Row {{row}} has a quotation mark that is out of place or never closed.',
    tooManyRows: 'This file is over the limit of {{limit, number}} rows.',
    tooManyHoldings:
      'This would take your portfolio over the limit of {{limit, number}} holdings. Nothing has changed.',
    invalidJson:
      'This file is incomplete or damaged, so it cannot be read as a backup.',
    foreignFile: 'This file is not a Troyline backup.',
    newerVersion:
      'This backup comes from a newer version of Troyline. Update the app to restore it.',
    invalidHolding:
      'This backup is damaged: check “{{field}}” in holding {{position}}. Nothing has changed.',
    invalidSale:
      'This backup is damaged: check “{{field}}” in sale {{position}}. Nothing has changed.',
    invalidBackup:
      'This backup is damaged: “{{field}}” is missing or invalid. Nothing has changed.',
  },
  result: {
    backupTitle: 'Backup restored',
    backupMessage: 'Your portfolio now has {{records}}.',
    spreadsheetTitle: 'Import complete',
    spreadsheetMessage: '{{holdings}} added to your portfolio.',
    undo: 'Undo import',
    undone: 'Import undone',
    undoFailed:
      'The import could not be undone. Free some space and try again.',
  },
  crash: {
    title: 'Something went wrong',
    message:
      'Troyline hit an unexpected problem. What you saved is still on this phone.',
    restart: 'Restart Troyline',
    export: 'Export a backup',
  },
} as const;
