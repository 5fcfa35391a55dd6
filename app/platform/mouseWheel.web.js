const canScroll = element =>
  element.scrollHeight > element.clientHeight && /auto|scroll/.test(getComputedStyle(element).overflowY)

const scrollerAround = element => (!element || canScroll(element) ? element : scrollerAround(element.parentElement))

function passOn({ target, ctrlKey: isZooming, deltaY }) {
  if (isZooming || scrollerAround(target)) return
  scrollerAround(document.elementFromPoint(window.innerWidth / 2, window.innerHeight / 2))?.scrollBy(0, deltaY)
}

/** Only a screen's column scrolls, so the wheel over its margins and bars is passed on to it. Returns how to stop. */
export function scrollFromAnywhere() {
  window.addEventListener('wheel', passOn, { passive: true })
  return () => window.removeEventListener('wheel', passOn)
}
