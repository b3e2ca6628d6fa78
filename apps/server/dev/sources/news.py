from datetime import datetime

from dev.sources import SAMPLE_SOURCE_NAME
from info.digest.articles import Article, NewsTopic

STORIES = {
    NewsTopic.SOCIETY: {
        "Phố đi bộ ven sông mở thêm tối thứ Sáu": (
            "Xe buýt điện chạy miễn phí từ bãi gửi xe đến 23 giờ."
        ),
        "Thêm chuyến tàu đêm tuyến Bắc – Nam": (
            "Mỗi tuần có thêm bốn đôi tàu, vé bán từ đầu tháng sau."
        ),
    },
    NewsTopic.WORLD: {
        "Đàn sếu trở về đông nhất trong mười năm": (
            "Các khu bảo tồn dọc sông Mekong cùng ghi nhận tin vui."
        ),
        "Thư viện nổi cập bến ở châu Âu": "Con tàu chở năm nghìn đầu sách sẽ ghé mười hai cảng.",
    },
    NewsTopic.BUSINESS: {
        "Làng hoa vào vụ, giá ổn định": "Trời ấm giúp hoa ra nụ đều, nhà vườn chuyển hàng sớm.",
        "Cà phê đặc sản tìm được thị trường mới": (
            "Nhiều hợp tác xã Tây Nguyên ký đơn hàng dài hạn."
        ),
    },
    NewsTopic.HEALTH: {
        "Trạm y tế phường khám cả cuối tuần": "Người dân có thể đặt giờ trước để khỏi phải chờ.",
    },
    NewsTopic.EDUCATION: {
        "Học sinh vùng cao có thêm tủ sách": (
            "Ba mươi điểm trường nhận sách truyện và bàn đọc mới."
        ),
    },
    NewsTopic.SPORTS: {
        "Giải chạy ven biển đón tám nghìn người": (
            "Cự ly 5 km dành cho gia đình kín chỗ sớm nhất."
        ),
    },
}


def fetch_articles(*, start: datetime, end: datetime) -> list[Article]:
    return [
        Article(
            headline=headline,
            summary=summary,
            url=f"https://example.com/{topic}/{index}",
            topic=topic,
            sources=[SAMPLE_SOURCE_NAME],
        )
        for topic, stories in STORIES.items()
        for index, (headline, summary) in enumerate(stories.items())
    ]
