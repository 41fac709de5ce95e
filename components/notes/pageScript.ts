/**
 * Runs in the editor's page, after the library's own script. The library's checklist button does nothing on a line
 * that has text, and it does not report a tick, so checklists are kept here: as an attribute of a list's item.
 * This is text because Hermes keeps no function's source.
 */
export const PAGE_SCRIPT = `(function () {
  var content = document.getElementById('content');
  content.setAttribute('role', 'textbox');
  content.setAttribute('aria-multiline', 'true');
  content.setAttribute('aria-label', 'Note');

  function post(type, data) {
    window.ReactNativeWebView.postMessage(JSON.stringify({ type: type, data: data }));
  }
  function selectedItems() {
    var selection = getSelection();
    return Array.from(content.querySelectorAll('li')).filter(function (item) {
      return item.contains(selection.anchorNode) || (!selection.isCollapsed && selection.containsNode(item, true));
    });
  }
  function kindOf(item) {
    if (item.parentNode.nodeName === 'OL') return 'numbers';
    return item.dataset.tick ? 'checklist' : 'bullets';
  }
  function inHeading() {
    return /^h\\d$/.test(document.queryCommandValue('formatBlock'));
  }
  function reportFormats() {
    var item = selectedItems()[0];
    var formats = [inHeading() ? 'heading' : document.queryCommandState('bold') && 'bold'];
    if (item) formats.push(kindOf(item), item.dataset.tick === 'done' && 'tick');
    post('FORMATS', formats.filter(Boolean));
  }
  // A browser joins two lines, or unbolds a heading, with styles. None is stored, so none may show.
  function dropStyles() {
    content.querySelectorAll('*').forEach(function (element) {
      element.getAttributeNames().forEach(function (name) { if (name !== 'data-tick') element.removeAttribute(name); });
    });
  }
  function changed() {
    dropStyles();
    post('CONTENT_CHANGE', content.innerHTML);
    reportFormats();
  }

  // Making or unmaking a list can put the caret at the start of its line, so it is put back.
  function keepingCaret(change) {
    var selection = getSelection();
    var text = selection.isCollapsed && selection.anchorNode.nodeType === 3 && selection.anchorNode.data;
    var offset = selection.anchorOffset;
    change();
    if (text && selection.anchorNode.data === text) selection.collapse(selection.anchorNode, offset);
  }
  function toggleList(kind) {
    var first = selectedItems()[0];
    var was = first && kindOf(first);
    if (inHeading()) document.execCommand('formatBlock', false, '<div>');
    if (!was || was === kind || was === 'numbers' || kind === 'numbers')
      document.execCommand(kind === 'numbers' ? 'insertOrderedList' : 'insertUnorderedList');
    selectedItems().forEach(function (item) {
      if (kind === 'checklist') item.dataset.tick = item.dataset.tick || 'open';
      else delete item.dataset.tick;
    });
  }
  function toggleTick(item) {
    if (item.dataset.tick) item.dataset.tick = item.dataset.tick === 'done' ? 'open' : 'done';
  }
  // For a keyboard or a screen reader, which cannot reach the box. A line that has no box gets one.
  function tickSelected() {
    var first = selectedItems()[0];
    var tick = first && first.dataset.tick === 'done' ? 'open' : 'done';
    if (!first || kindOf(first) !== 'checklist') toggleList('checklist');
    selectedItems().forEach(function (item) { if (item.dataset.tick) item.dataset.tick = tick; });
  }
  function apply(format) {
    if (format === 'tick') return tickSelected();
    var item = selectedItems()[0];
    if (format !== 'heading') return toggleList(format);
    if (item) toggleList(kindOf(item));
    document.execCommand('formatBlock', false, inHeading() ? '<div>' : '<h2>');
  }
  function onMessage(event) {
    var message = JSON.parse(event.data);
    if (message.type !== 'FORMAT') return;
    content.focus();
    // Given an empty page, the library makes its first line a moment later, over whatever list is there by then.
    if (!content.textContent && !content.querySelector('div, li, h2')) {
      content.innerHTML = '<div><br></div>';
      getSelection().collapse(content.firstChild, 0);
    }
    if (message.data !== 'bold') keepingCaret(function () { apply(message.data); });
    else if (!inHeading()) document.execCommand('bold');
    changed();
  }
  // Android's WebView sends messages to the document, and the others to the window.
  document.addEventListener('message', onMessage);
  window.addEventListener('message', function (event) { if (event.target === window) onMessage(event); });

  function boxAt(event) {
    var item = event.target.closest('ul > li[data-tick]');
    return item && event.clientX < item.getBoundingClientRect().left + 44 ? item : null;
  }
  // A tick leaves the caret and the keyboard as they are.
  content.addEventListener('mousedown', function (event) { if (boxAt(event)) event.preventDefault(); });
  content.addEventListener('click', function (event) {
    if (!boxAt(event)) return;
    toggleTick(boxAt(event));
    changed();
  });
  content.addEventListener('input', function (event) {
    // Enter copies an item's attributes. Of the two halves, the new one is the empty one, or else the second.
    var item = event.inputType === 'insertParagraph' && selectedItems()[0];
    var above = item && item.previousElementSibling;
    var fresh = above && !above.textContent && item.textContent ? above : item;
    if (fresh && fresh.dataset.tick) fresh.dataset.tick = 'open';
    changed();
  });
  document.addEventListener('selectionchange', reportFormats);
  document.addEventListener('drop', function (event) { event.preventDefault(); });
})();`;
