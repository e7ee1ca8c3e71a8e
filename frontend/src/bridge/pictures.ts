import type { FramePage } from "@ggr/domain/reader/frameMessages";
import { control, make } from "./elements";
import { settings } from "./settings";

/** Pictures no larger than this are icons in a line of text. */
const ICON_SIZE = 64;
/** The pictures that load before they are scrolled to, so that a turned-to page is whole. */
const EAGER_PICTURES = 4;

/** Points pictures at their sources. Gives the addresses to revoke when the page is dropped. */
export function placePictures(content: ParentNode, images: FramePage["images"]): string[] {
  const objectUrls: string[] = [];
  content.querySelectorAll("img").forEach((picture, index) => {
    const url = picture.getAttribute("src") ?? "";
    const image = images[url];
    picture.dataset.url = url;
    picture.setAttribute("loading", index < EAGER_PICTURES ? "eager" : "lazy");
    picture.setAttribute("decoding", "async");
    picture.addEventListener("error", () => offerRetry(picture));
    if (image instanceof Blob) objectUrls.push((picture.src = URL.createObjectURL(image)));
    else if (typeof image === "string") picture.src = image;
    else picture.removeAttribute("src");

    const [width, height] = ["width", "height"].map((side) => Number(picture.getAttribute(side)));
    if (width && height) picture.style.aspectRatio = `${width} / ${height}`;
    picture.alt ||= "";
    if (Math.max(width || Infinity, height || Infinity) <= ICON_SIZE) return;
    picture.classList.add("large");
    if (picture.closest("a[href]")) return;
    picture.alt ||= settings.words.picture;
    picture.setAttribute("role", "button");
    picture.tabIndex = 0;
  });
  return objectUrls;
}

/** Stands a button of the same size in the place of a picture that failed, which waits inside. */
function offerRetry(picture: HTMLImageElement): void {
  const { retryPicture } = settings.words;
  const label = picture.alt ? `${picture.alt}. ${retryPicture}` : retryPicture;
  const large = picture.classList.contains("large");
  const button = control(make("span", large ? "failed large" : "failed"), "button", label);
  button.dataset.words = retryPicture;
  button.style.aspectRatio = picture.style.aspectRatio;
  button.style.width = `${picture.getAttribute("width") ?? ICON_SIZE}px`;
  picture.replaceWith(button);
  button.append(picture);
}

export function retryPicture(button: Element): void {
  const picture = button.querySelector("img");
  if (!picture) return;
  button.replaceWith(picture);
  picture.setAttribute("src", picture.src);
}

export function retryPictures(): void {
  document.querySelectorAll(".failed").forEach(retryPicture);
}
